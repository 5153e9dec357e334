// Package notification delivers text to a contact: SMS through the authority, or mail.
package notification

import (
	"context"
	"strings"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/authority"
	"mohar/server/internal/mailer"
	"mohar/server/internal/mask"
)

// Message is a text for a mobile number or an email address.
type Message struct {
	Contact string
	// Subject is used for mail only.
	Subject string
	Text    string
	// IdempotencyKey keeps the authority from delivering a repeated SMS twice.
	IdempotencyKey string
}

// Notifier selects SMS or mail from the form of the contact.
type Notifier struct {
	authority *authority.Client
	mail      mailer.Sender
}

// NewNotifier returns a Notifier.
func NewNotifier(client *authority.Client, mail mailer.Sender) *Notifier {
	return &Notifier{authority: client, mail: mail}
}

// Send delivers message, or returns authority_unavailable or mail_unavailable.
func (n *Notifier) Send(ctx context.Context, message Message) error {
	if !isEmailAddress(message.Contact) {
		return n.authority.SendSMS(ctx, message.IdempotencyKey, authority.SMS{Mobile: message.Contact, Text: message.Text})
	}
	return wrapMailError(n.mail.Send(ctx, mailer.Message{To: message.Contact, Subject: message.Subject, Text: message.Text}))
}

// CheckMailAvailable returns mail_unavailable if contact is an email address and mail is down.
func (n *Notifier) CheckMailAvailable(ctx context.Context, contact string) error {
	if !isEmailAddress(contact) {
		return nil
	}
	return wrapMailError(n.mail.Ping(ctx))
}

// MaskContact returns a form such as XXXXXX3210 or mXXXX@example.org. An empty contact stays empty.
func MaskContact(contact string) string {
	if localPart, domain, isEmail := strings.Cut(contact, "@"); isEmail {
		return localPart[:min(1, len(localPart))] + "XXXX@" + domain
	}
	return mask.HideDigits(contact)
}

func isEmailAddress(contact string) bool {
	return strings.Contains(contact, "@")
}

func wrapMailError(err error) error {
	if err == nil {
		return nil
	}
	return apierror.Wrap(api.ErrorCodeMailUnavailable, "mail server is unavailable", err)
}
