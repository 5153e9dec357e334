package simulator

import (
	"context"

	"mohar/server/dev/inbox"
	"mohar/server/internal/authority"
	"mohar/server/internal/mailer"
)

// ListMessages returns the SMS or mail to recipient, newest first.
func (s *Simulator) ListMessages(recipient string) []inbox.Message {
	return s.inbox.ListMessages(recipient)
}

// MailSender returns a sender that delivers mail to the inbox.
func (s *Simulator) MailSender() mailer.Sender {
	return inboxMailSender{simulator: s}
}

// sendSMS skips the journal, because messages do not outlive the process.
func (s *Simulator) sendSMS(key string, message authority.SMS) (noContent, error) {
	if message.Mobile == "" || message.Text == "" {
		return noContent{}, errInvalidRequest
	}
	if !s.store.appliedKeys.Contains(key) {
		s.store.apply(change{IdempotencyKey: key})
		s.deliverMessage(message.Mobile, message.Text)
	}
	return noContent{}, nil
}

func (s *Simulator) deliverMessage(recipient, text string) {
	message := inbox.Message{To: recipient, Text: text, SentAt: s.now()}
	s.inbox.Store(message)
	if !s.population.IsGeneratedContact(recipient) {
		s.inbox.Announce(message)
	}
}

type inboxMailSender struct {
	simulator *Simulator
}

func (m inboxMailSender) Send(_ context.Context, message mailer.Message) error {
	m.simulator.deliverMessage(message.To, message.Text)
	return nil
}

func (inboxMailSender) Ping(context.Context) error {
	return nil
}
