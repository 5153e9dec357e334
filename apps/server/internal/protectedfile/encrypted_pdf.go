package protectedfile

import (
	"bytes"
	"context"
	"crypto/rand"
	"fmt"

	pdfcpu "github.com/pdfcpu/pdfcpu/pkg/api"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/model"
)

// encryptPDF applies AES-256 with password as the user password.
func encryptPDF(ctx context.Context, document []byte, password string) ([]byte, error) {
	// The stateless configuration reads and writes no configuration directory.
	configuration := model.NewStatelessConfiguration()
	configuration.Cmd = model.ENCRYPT
	configuration.EncryptUsingAES = true
	configuration.EncryptKeyLength = 256
	configuration.UserPW = password
	// The owner password opens the file too, so it must be unguessable.
	configuration.OwnerPW = rand.Text()
	// The default permissions forbid text extraction, which screen readers need.
	configuration.Permissions = model.PermissionsAll

	parsedDocument, err := pdfcpu.ReadAndValidate(ctx, bytes.NewReader(document), configuration)
	if err != nil {
		return nil, fmt.Errorf("parse rendered PDF: %w", err)
	}
	// Below PDF 2.0, pdfcpu uses the deprecated revision 5, in which a password guess costs one SHA-256.
	parsedDocument.HeaderVersion = new(model.V20)

	var encrypted bytes.Buffer
	if err := pdfcpu.WriteContext(ctx, parsedDocument, &encrypted); err != nil {
		return nil, fmt.Errorf("encrypt PDF: %w", err)
	}
	return encrypted.Bytes(), nil
}
