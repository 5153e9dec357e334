// Package captcha issues single-use digit captchas as an image and as audio.
package captcha

import (
	"crypto/subtle"
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/simplelru"
	"github.com/jonboulle/clockwork"

	"mohar/server/api"
	"mohar/server/internal/secret"
)

const (
	digitCount = 6
	lifetime   = 10 * time.Minute
	// maxOpenCount bounds the store to about 10 MB. Past it, the oldest captcha is dropped.
	maxOpenCount = 50_000
)

// DigitSource returns the answer of a new captcha as six ASCII digits.
type DigitSource func() string

// GenerateDigits is the DigitSource for production.
func GenerateDigits() string {
	return secret.GenerateDigits(digitCount)
}

type openCaptcha struct {
	answer    string
	expiresAt time.Time
}

// Store holds the answers of open captchas in memory. A restart drops them.
type Store struct {
	generateAnswer DigitSource
	clock          clockwork.Clock

	mutex    sync.Mutex
	captchas *simplelru.LRU[string, openCaptcha]
}

// NewStore returns an empty store.
func NewStore(generateAnswer DigitSource, clock clockwork.Clock) *Store {
	// NewLRU fails only for a size that is not positive.
	captchas, _ := simplelru.NewLRU[string, openCaptcha](maxOpenCount, nil)
	return &Store{generateAnswer: generateAnswer, clock: clock, captchas: captchas}
}

// Consume deletes the captcha, whatever the answer, and reports whether solution solves it.
// A nil solution solves nothing.
func (s *Store) Consume(solution *api.CaptchaSolution) bool {
	if solution == nil {
		return false
	}
	answer, isOpen := s.findAnswer(solution.ID)

	s.mutex.Lock()
	defer s.mutex.Unlock()
	isFirstAttempt := s.captchas.Remove(solution.ID)
	return isOpen && isFirstAttempt && subtle.ConstantTimeCompare([]byte(answer), []byte(solution.Answer)) == 1
}

func (s *Store) create() (id, answer string) {
	id, answer = secret.GenerateID(), s.generateAnswer()

	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.captchas.Add(id, openCaptcha{answer: answer, expiresAt: s.clock.Now().Add(lifetime)})
	return id, answer
}

func (s *Store) findAnswer(id string) (answer string, isOpen bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	stored, exists := s.captchas.Peek(id)
	return stored.answer, exists && s.clock.Now().Before(stored.expiresAt)
}
