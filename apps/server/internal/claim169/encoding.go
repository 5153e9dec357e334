package claim169

import (
	"bytes"
	"compress/zlib"
	"errors"
	"fmt"
	"slices"
	"sync"

	"github.com/fxamacker/cbor/v2"
	"github.com/veraison/go-cose"
)

const base45Alphabet = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ $%*+-./:"

// zlibWriters avoids allocating about 800 KB of compressor state for each payload.
var zlibWriters = sync.Pool{New: func() any { return zlib.NewWriter(nil) }}

// encodePayload applies CBOR, COSE_Sign1 with tag 18, zlib and Base45, in that order.
func (i *Issuer) encodePayload(claims tokenClaims) (string, error) {
	token, err := cbor.Marshal(claims)
	if err != nil {
		return "", fmt.Errorf("encode claims: %w", err)
	}
	headers := cose.Headers{Protected: cose.ProtectedHeader{
		cose.HeaderLabelAlgorithm: cose.AlgorithmEdDSA,
		cose.HeaderLabelKeyID:     i.keyID,
	}}
	// Ed25519 is deterministic, so it needs no source of randomness.
	message, err := cose.Sign1(nil, i.signer, headers, token, nil)
	if err != nil {
		return "", fmt.Errorf("sign claims: %w", err)
	}
	compressed, err := compressMessage(message)
	if err != nil {
		return "", fmt.Errorf("compress signed claims: %w", err)
	}
	return encodeBase45(compressed), nil
}

func compressMessage(message []byte) ([]byte, error) {
	writer, _ := zlibWriters.Get().(*zlib.Writer)
	defer zlibWriters.Put(writer)

	var compressed bytes.Buffer
	writer.Reset(&compressed)
	_, err := writer.Write(message)
	err = errors.Join(err, writer.Close())
	return compressed.Bytes(), err
}

// encodeBase45 implements RFC 9285: n bytes (1 or 2) become n+1 digits, least significant first.
func encodeBase45(data []byte) string {
	encoded := make([]byte, 0, len(data)*3/2+1)
	for chunk := range slices.Chunk(data, 2) {
		value := 0
		for _, octet := range chunk {
			value = value<<8 | int(octet)
		}
		for range len(chunk) + 1 {
			encoded = append(encoded, base45Alphabet[value%len(base45Alphabet)])
			value /= len(base45Alphabet)
		}
	}
	return string(encoded)
}
