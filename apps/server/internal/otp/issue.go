package otp

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/caller"
	"mohar/server/internal/notification"
	"mohar/server/internal/resident"
	"mohar/server/internal/secret"
)

// recipient is where the code of a challenge goes.
type recipient struct {
	subject
	contact string
	// sendLimitKey selects the allowance of messages to contact.
	sendLimitKey string
	deliver      func(context.Context, notification.Message) error
}

// issueToResident starts or renews a challenge for a resident.
func (s *Service) issueToResident(ctx context.Context, target resident.Resident, current challenge) (api.Challenge, error) {
	rule, targetSubject := purposeRules[current.Purpose], newResidentSubject(target)
	if err := rule.checkResident(target); err != nil {
		return api.Challenge{}, err
	}
	if current.Channel == api.ChannelTotp {
		return s.issueTOTPChallenge(ctx, targetSubject, current)
	}
	if target.Mobile == "" {
		return api.Challenge{}, apierror.New(api.ErrorCodeNoRegisteredMobile, "resident has no registered mobile")
	}
	return s.sendCode(ctx, current, recipient{
		subject: targetSubject,
		contact: target.Mobile,
		// A registered phone has its own allowance, which guests cannot exhaust.
		sendLimitKey: fmt.Sprintf("%s holder=%t", target.Mobile, targetSubject.hasToken()),
		deliver:      s.deps.Notifier.Send,
	})
}

// issueTOTPChallenge sends nothing. It does not reveal whether the resident has a registration.
func (s *Service) issueTOTPChallenge(ctx context.Context, target subject, issued challenge) (api.Challenge, error) {
	if !purposeRules[issued.Purpose].allowsTOTP(target.hasToken()) {
		return api.Challenge{}, errTOTPNotAllowed
	}
	cooldown := sendCooldown
	if target.hasToken() {
		cooldown = 0
	}
	issued = s.renew(issued, target, cooldown)
	return describeChallenge(issued, ""), s.storeUnlessBlocked(ctx, target, issued)
}

// sendCode gives the challenge a new code and sends it. If that fails, the challenge stays as it was.
func (s *Service) sendCode(ctx context.Context, current challenge, to recipient) (api.Challenge, error) {
	if err := s.addressLimiter.Allow(caller.FromContext(ctx).Address); err != nil {
		return api.Challenge{}, err
	}
	code := secret.GenerateDigits(codeLength)
	issued := s.renew(current, to.subject, sendCooldown)
	issued.CodeHMAC = s.computeCodeHMAC(issued.ID, code)
	if err := s.storeUnlessBlocked(ctx, to.subject, issued); err != nil {
		return api.Challenge{}, err
	}

	// The contact's allowance is spent last, so a request in the cooldown costs the resident nothing.
	err := s.contactLimiter.Allow(to.sendLimitKey)
	if err == nil {
		err = to.deliver(ctx, notification.Message{
			Contact:        to.contact,
			Subject:        "Your Mohar code",
			Text:           purposeRules[issued.Purpose].formatCodeText(code),
			IdempotencyKey: fmt.Sprintf("%s:%d", issued.ID, issued.ResendAt),
		})
	}
	if err != nil {
		return api.Challenge{}, errors.Join(err, s.revertCode(current))
	}
	return describeChallenge(issued, to.contact), nil
}

func (s *Service) storeUnlessBlocked(ctx context.Context, target subject, issued challenge) error {
	counters := s.selectCounters(ctx, target, issued.Channel)
	return s.deps.Database.Write(func(tx *gorm.DB) error {
		if err := counters.loadUnblocked(tx, s.deps.Clock.Now()); err != nil {
			return err
		}
		// A holder's TOTP challenge ignores the cooldown, which a guest could otherwise start.
		if issued.Channel == api.ChannelTotp && target.hasToken() {
			return tx.Create(&issued).Error
		}
		return s.storeAfterCooldown(tx, issued)
	})
}

// renew returns a copy of current that is bound to target and whose times start now.
func (s *Service) renew(current challenge, target subject, cooldown time.Duration) challenge {
	now := s.deps.Clock.Now()
	current.SubjectHMAC = target.hmac
	current.ResendAt = now.Add(cooldown).UnixMilli()
	current.ExpiresAt = now.Add(challengeLifetime).UnixMilli()
	return current
}

func describeChallenge(issued challenge, contact string) api.Challenge {
	return api.Challenge{
		ChallengeID:       issued.ID,
		DestinationMasked: notification.MaskContact(contact),
		ExpiresAt:         time.UnixMilli(issued.ExpiresAt).UTC(),
		ResendAt:          time.UnixMilli(issued.ResendAt).UTC(),
	}
}
