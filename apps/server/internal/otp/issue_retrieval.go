package otp

import (
	"context"
	"strings"
	"time"

	"mohar/server/api"
	"mohar/server/internal/notification"
)

const (
	// retrievalResponseTime hides how long the authority took to match. It is real time, which is
	// what a client can measure, so it does not use the injected clock.
	retrievalResponseTime = 300 * time.Millisecond
	deliveryTimeout       = 15 * time.Second
)

// issueForRetrieval starts or renews a challenge for a name and contact. The stored row, the response
// and its time are the same whether or not they match a resident; only a match receives the code.
func (s *Service) issueForRetrieval(ctx context.Context, name, contact string, current challenge) (api.Challenge, error) {
	return s.sendCode(ctx, current, recipient{
		subject:      s.newRetrievalSubject(name, contact),
		contact:      contact,
		sendLimitKey: strings.ToLower(contact) + " retrieval",
		deliver: func(ctx context.Context, message notification.Message) error {
			return s.deliverIfMatching(ctx, name, message)
		},
	})
}

func (s *Service) deliverIfMatching(ctx context.Context, name string, message notification.Message) error {
	// A failed delivery cannot be reported without revealing the match, so an outage is detected first.
	if err := s.deps.Notifier.CheckMailAvailable(ctx, message.Contact); err != nil {
		return err
	}
	responseTimer := time.After(retrievalResponseTime)
	match, err := s.deps.Authority.MatchResident(ctx, name, message.Contact)
	if err != nil {
		return err
	}
	if match.IsMatch {
		s.deliveries.Go(func() {
			deliveryContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), deliveryTimeout)
			defer cancel()
			if err := s.deps.Notifier.Send(deliveryContext, message); err != nil {
				s.deps.Logger.ErrorContext(deliveryContext, "retrieval code was not delivered", "error", err)
			}
		})
	}
	<-responseTimer
	return nil
}
