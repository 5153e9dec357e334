package protectedfile

import (
	"archive/zip"
	"bytes"
	"compress/flate"
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/pbkdf2"
	"crypto/rand"
	"crypto/sha1" //nolint:gosec // WinZip AES prescribes SHA-1 for PBKDF2 and HMAC, where collisions do not matter.
	"crypto/subtle"
	"encoding/binary"
	"errors"
	"fmt"
	"slices"
	"time"

	"mohar/server/internal/calendar"
)

// Parameters of WinZip AE-2 with AES-256.
const (
	zipMethodAES            = 99
	zipFlagEncrypted        = 0x1
	zipVersionAES           = 51
	saltByteCount           = 16
	keyByteCount            = 32
	verifierByteCount       = 2
	authenticationByteCount = 10
	keyIterationCount       = 1000
)

// aesExtraField is header 0x9901 with 7 data bytes: version AE-2, vendor "AE", strength 3 (AES-256), inner method.
var aesExtraField = []byte{0x01, 0x99, 7, 0, 2, 0, 'A', 'E', 3, byte(zip.Deflate), 0}

// buildEncryptedZIP returns a ZIP archive with one AES-256 entry. The entry name stays in clear text.
func buildEncryptedZIP(entryName string, content []byte, password string, modifiedAt time.Time) ([]byte, error) {
	compressed, err := deflateContent(content)
	if err != nil {
		return nil, fmt.Errorf("compress ZIP entry: %w", err)
	}
	encrypted, err := encryptEntry(compressed, password)
	if err != nil {
		return nil, fmt.Errorf("encrypt ZIP entry: %w", err)
	}
	// AE-2 leaves CRC32 at zero, because a checksum of the plaintext would leak information.
	header := &zip.FileHeader{
		Name:               entryName,
		Method:             zipMethodAES,
		Flags:              zipFlagEncrypted,
		CreatorVersion:     zipVersionAES,
		ReaderVersion:      zipVersionAES,
		Extra:              aesExtraField,
		CompressedSize64:   uint64(len(encrypted)),
		UncompressedSize64: uint64(len(content)),
	}
	// The MS-DOS time has no zone and readers show it as is, but SetModTime stores UTC.
	_, offsetSeconds := modifiedAt.In(calendar.India).Zone()
	header.SetModTime(modifiedAt.Add(time.Duration(offsetSeconds) * time.Second)) //nolint:staticcheck // CreateRaw ignores Modified.

	var archive bytes.Buffer
	archiveWriter := zip.NewWriter(&archive)
	entryWriter, err := archiveWriter.CreateRaw(header)
	if err != nil {
		return nil, fmt.Errorf("create ZIP entry: %w", err)
	}
	_, err = entryWriter.Write(encrypted)
	if err := errors.Join(err, archiveWriter.Close()); err != nil {
		return nil, fmt.Errorf("write ZIP entry: %w", err)
	}
	return archive.Bytes(), nil
}

func deflateContent(content []byte) ([]byte, error) {
	var compressed bytes.Buffer
	writer, err := flate.NewWriter(&compressed, flate.BestSpeed)
	if err != nil {
		return nil, err
	}
	_, err = writer.Write(content)
	err = errors.Join(err, writer.Close())
	return compressed.Bytes(), err
}

// encryptEntry returns the salt, the password verifier, the ciphertext and its authentication code.
func encryptEntry(plaintext []byte, password string) ([]byte, error) {
	salt := make([]byte, saltByteCount)
	if _, err := rand.Read(salt); err != nil {
		return nil, err
	}
	keys, err := pbkdf2.Key(sha1.New, password, salt, keyIterationCount, 2*keyByteCount+verifierByteCount)
	if err != nil {
		return nil, err
	}
	encryptionKey, authenticationKey, verifier := keys[:keyByteCount], keys[keyByteCount:2*keyByteCount], keys[2*keyByteCount:]

	block, err := aes.NewCipher(encryptionKey)
	if err != nil {
		return nil, err
	}
	ciphertext := applyLittleEndianCTR(block, plaintext)
	authenticator := hmac.New(sha1.New, authenticationKey)
	authenticator.Write(ciphertext)
	return slices.Concat(salt, verifier, ciphertext, authenticator.Sum(nil)[:authenticationByteCount]), nil
}

// applyLittleEndianCTR is CTR mode with WinZip's counter, which starts at 1. cipher.NewCTR counts big-endian.
func applyLittleEndianCTR(block cipher.Block, input []byte) []byte {
	output := make([]byte, len(input))
	var counterBlock, keyStream [aes.BlockSize]byte
	for offset, counter := 0, uint64(1); offset < len(input); offset, counter = offset+aes.BlockSize, counter+1 {
		binary.LittleEndian.PutUint64(counterBlock[:], counter)
		block.Encrypt(keyStream[:], counterBlock[:])
		subtle.XORBytes(output[offset:], input[offset:], keyStream[:])
	}
	return output
}
