// Package typeface embeds the Latin subset of Inter, for the PDF and the captcha.
package typeface

import _ "embed" // Enables the go:embed directives.

var (
	// InterRegular is a TrueType file.
	//
	//go:embed inter-regular.ttf
	InterRegular []byte
	// InterBold is a TrueType file.
	//
	//go:embed inter-bold.ttf
	InterBold []byte
)
