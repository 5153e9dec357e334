package captcha

import (
	"context"
	"time"

	"github.com/jonboulle/clockwork"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/caller"
	"mohar/server/internal/ratelimit"
)

var (
	imagesPerAddress     = ratelimit.Policy{Count: 1200, Period: time.Minute}
	recordingsPerAddress = ratelimit.Policy{Count: 60, Period: time.Minute}
)

// Handler serves /captcha.
type Handler struct {
	store        *Store
	imageLimiter *ratelimit.Limiter
	audioLimiter *ratelimit.Limiter
}

// NewHandler returns a Handler that keeps its captchas in store.
func NewHandler(store *Store, clock clockwork.Clock) *Handler {
	return &Handler{
		store:        store,
		imageLimiter: ratelimit.New(imagesPerAddress, clock),
		audioLimiter: ratelimit.New(recordingsPerAddress, clock),
	}
}

// CreateCaptcha implements GET /captcha.
func (h *Handler) CreateCaptcha(ctx context.Context, _ api.CreateCaptchaRequestObject) (api.CreateCaptchaResponseObject, error) {
	if err := h.imageLimiter.Allow(caller.FromContext(ctx).Address); err != nil {
		return nil, err
	}
	id, answer := h.store.create()
	imageURI, err := renderImageURI(answer)
	if err != nil {
		return nil, err
	}
	return api.CreateCaptcha200JSONResponse{CaptchaID: id, Image: imageURI}, nil
}

// GetCaptchaAudio implements GET /captcha/{captchaId}/audio. It does not consume the captcha.
func (h *Handler) GetCaptchaAudio(ctx context.Context, request api.GetCaptchaAudioRequestObject) (api.GetCaptchaAudioResponseObject, error) {
	if err := h.audioLimiter.Allow(caller.FromContext(ctx).Address); err != nil {
		return nil, err
	}
	answer, isOpen := h.store.findAnswer(request.CaptchaID)
	if !isOpen {
		return nil, apierror.New(api.ErrorCodeNotFound, "captchaId is unknown, expired or consumed")
	}
	audio, err := renderAudio(request.CaptchaID, answer)
	if err != nil {
		return nil, err
	}
	return api.GetCaptchaAudio200AudioWavResponse{Body: audio, ContentLength: int64(audio.Len())}, nil
}
