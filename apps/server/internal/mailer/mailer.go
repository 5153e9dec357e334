// Package mailer sends plain-text mail.
package mailer

import "context"

// Message is a plain-text mail to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Sender delivers mail. Its errors hold no recipient or text, so they can be logged.
type Sender interface {
	// Send delivers one message.
	Send(ctx context.Context, message Message) error
	// Ping checks that mail can be delivered, without naming a recipient.
	Ping(ctx context.Context) error
}
