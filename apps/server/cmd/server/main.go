// Command server runs the Mohar API in production. .env.example lists its settings.
package main

import (
	"log"

	"mohar/server/internal/captcha"
	"mohar/server/internal/production"
)

func main() {
	if err := production.Run(captcha.GenerateDigits); err != nil {
		log.Fatal(err)
	}
}
