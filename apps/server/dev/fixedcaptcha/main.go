// Command fixedcaptcha is the production server with a known captcha answer, for benchmarks and
// fault tests. It still draws every captcha. CPU_PROFILE names a file for a profile of the whole run.
package main

import (
	"log"
	"os"
	"runtime/pprof"

	"mohar/server/dev/fixture"
	"mohar/server/internal/production"
)

func main() {
	if err := run(); err != nil {
		log.Fatal(err)
	}
}

func run() error {
	if profilePath := os.Getenv("CPU_PROFILE"); profilePath != "" {
		profile, err := os.Create(profilePath) //nolint:gosec // The developer sets the path.
		if err != nil {
			return err
		}
		defer profile.Close()
		if err := pprof.StartCPUProfile(profile); err != nil {
			return err
		}
		defer pprof.StopCPUProfile()
	}
	return production.Run(fixture.GetCaptchaAnswer)
}
