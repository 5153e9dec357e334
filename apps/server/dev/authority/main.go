// Command authority runs the simulator alone, as a separate authority for the production server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log"
	"os"
	"os/signal"
	"syscall"

	"mohar/server/dev/launcher"
)

func main() {
	if err := run(); err != nil {
		log.Fatal(err)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	credential := os.Getenv("AUTHORITY_CREDENTIAL")
	if credential == "" {
		return errors.New("AUTHORITY_CREDENTIAL must be set to the value that the server uses")
	}
	instance, err := launcher.Start(ctx, credential)
	if err != nil {
		return err
	}
	fmt.Printf("Authority simulator and inbox: %s\n", instance.URL)
	<-ctx.Done()
	return instance.Stop()
}
