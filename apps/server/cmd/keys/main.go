// Command keys manages the key ring that signs QR codes and eKYC files.
package main

import (
	"encoding/json"
	"encoding/pem"
	"errors"
	"fmt"
	"io"
	"os"
	"time"

	"mohar/server/internal/signing"
)

var errUsage = errors.New(`usage: keys <key directory> <command>

  generate                 create a key ring; fails if one exists
  rotate                   activate a new QR key and keep the previous public key trusted
  revoke <kid>             remove a compromised key from the trusted set
  add-certificate <file>   trust a PEM or DER certificate as a signer of printed cards
  print-jwks               print the trusted JWK Set
  rotate-ekyc              replace the eKYC key and certificate
  print-ekyc-certificate   print the eKYC certificate as PEM

The eKYC commands print the certificate, and all others print the JWK Set.
The server reads the key ring at start, so restart it after a change`)

type command struct {
	argumentCount int
	execute       func(keyDirectory string, arguments []string) (*signing.KeyRing, error)
	printResult   func(output io.Writer, keyRing *signing.KeyRing) error
}

var commands = map[string]command{
	"generate":               {0, generateKeyRing, printTrustedKeys},
	"rotate":                 {0, rotateQRKey, printTrustedKeys},
	"revoke":                 {1, revokeKey, printTrustedKeys},
	"add-certificate":        {1, addCardCertificate, printTrustedKeys},
	"print-jwks":             {0, loadKeyRing, printTrustedKeys},
	"rotate-ekyc":            {0, rotateEkycKey, printEkycCertificate},
	"print-ekyc-certificate": {0, loadKeyRing, printEkycCertificate},
}

func main() {
	if err := runCommand(os.Args[1:], os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(arguments []string, output io.Writer) error {
	if len(arguments) < 2 {
		return errUsage
	}
	keyDirectory, commandName, commandArguments := arguments[0], arguments[1], arguments[2:]
	selectedCommand, isKnown := commands[commandName]
	if !isKnown || len(commandArguments) != selectedCommand.argumentCount {
		return errUsage
	}
	keyRing, err := selectedCommand.execute(keyDirectory, commandArguments)
	if err != nil {
		return err
	}
	return selectedCommand.printResult(output, keyRing)
}

func generateKeyRing(keyDirectory string, _ []string) (*signing.KeyRing, error) {
	return signing.GenerateKeyRing(keyDirectory, time.Now())
}

func loadKeyRing(keyDirectory string, _ []string) (*signing.KeyRing, error) {
	return signing.LoadKeyRing(keyDirectory)
}

func rotateQRKey(keyDirectory string, _ []string) (*signing.KeyRing, error) {
	return signing.RotateQRKey(keyDirectory)
}

func rotateEkycKey(keyDirectory string, _ []string) (*signing.KeyRing, error) {
	return signing.RotateEkycKey(keyDirectory, time.Now())
}

func revokeKey(keyDirectory string, arguments []string) (*signing.KeyRing, error) {
	return signing.RevokeKey(keyDirectory, arguments[0])
}

func addCardCertificate(keyDirectory string, arguments []string) (*signing.KeyRing, error) {
	certificateFile, err := os.ReadFile(arguments[0]) //nolint:gosec // The operator names a file of their own.
	if err != nil {
		return nil, fmt.Errorf("read certificate: %w", err)
	}
	return signing.AddCardCertificate(keyDirectory, certificateFile)
}

func printTrustedKeys(output io.Writer, keyRing *signing.KeyRing) error {
	return json.NewEncoder(output).Encode(keyRing.TrustedKeys)
}

func printEkycCertificate(output io.Writer, keyRing *signing.KeyRing) error {
	return pem.Encode(output, &pem.Block{Type: "CERTIFICATE", Bytes: keyRing.EkycKey.Certificate.Raw})
}
