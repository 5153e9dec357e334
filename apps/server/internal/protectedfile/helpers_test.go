package protectedfile_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"mohar/server/dev/fixture"
	"mohar/server/dev/portrait"
	"mohar/server/internal/authority"
	"mohar/server/internal/claim169"
	"mohar/server/internal/protectedfile"
	"mohar/server/internal/signing"
)

const (
	shareCode      = "K7m2"
	wrongShareCode = "k7m2"
	// markupText has the special characters of PDF strings and of XML.
	markupText = `D'Souza (Zoë) \ <b>&amp;"x"</b> ) Tj {nb}`
)

var issuedAt = time.Date(2027, time.January, 10, 20, 0, 0, 123e6, time.UTC)

type testBuilder struct {
	*protectedfile.Builder
	keyRing  *signing.KeyRing
	qrIssuer *claim169.Issuer
}

func newBuilder(tb testing.TB) testBuilder {
	tb.Helper()
	keyRing, err := signing.GenerateKeyRing(tb.TempDir(), time.Now())
	require.NoError(tb, err)
	qrIssuer, err := claim169.NewIssuer(keyRing.QRKey)
	require.NoError(tb, err)
	return testBuilder{protectedfile.NewBuilder(qrIssuer, keyRing.EkycKey), keyRing, qrIssuer}
}

func newRequest(tb testing.TB) protectedfile.Request {
	tb.Helper()
	photo, err := portrait.GetJPEG(fixture.Population{}.GetResident(0).Portrait)
	require.NoError(tb, err)
	return protectedfile.Request{ShareCode: shareCode, IssuedAt: issuedAt, Resident: authority.Resident{
		IdentityNumber: "999901184823", Name: "Meera Krishnan", Dob: "1991-03-14", Gender: authority.GenderF,
		Mobile: "9876543210", Photo: photo,
		Address: authority.Address{
			CareOf: "D/O R. Krishnan", House: "12", Street: "4th Cross", Landmark: "Near Metro", Locality: "Indiranagar",
			Town: "Bengaluru", PostOffice: "HAL", SubDistrict: "East", District: "Urban", State: "Karnataka", PinCode: "560038",
		},
	}}
}

func writeTemporaryFile(t *testing.T, name string, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

// runTool returns the standard output of an independent tool, which must succeed.
func runTool(t *testing.T, tool string, arguments ...string) string {
	t.Helper()
	command := exec.CommandContext(t.Context(), tool, arguments...)
	command.Stderr = t.Output()
	output, err := command.Output()
	require.NoError(t, err, tool)
	return string(output)
}

// runFailingTool returns all output of a tool that must start and then exit with a failure status.
func runFailingTool(t *testing.T, tool string, arguments ...string) string {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), tool, arguments...).CombinedOutput()
	var exitError *exec.ExitError
	require.ErrorAs(t, err, &exitError, tool)
	return string(output)
}
