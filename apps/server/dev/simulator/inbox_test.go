package simulator_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/dev/simulator"
	"mohar/server/internal/authority"
	"mohar/server/internal/mailer"
)

func (h *harness) getPath(path string) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	h.ServeHTTP(recorder, httptest.NewRequestWithContext(h.t.Context(), http.MethodGet, path, nil))
	require.Equal(h.t, http.StatusOK, recorder.Code)
	return recorder
}

// getFieldValues returns one field of each object in the JSON array at path.
func (h *harness) getFieldValues(path, field string) []string {
	var objects []map[string]string
	require.NoError(h.t, json.Unmarshal(h.getPath(path).Body.Bytes(), &objects))
	var values []string
	for _, object := range objects {
		values = append(values, object[field])
	}
	return values
}

func (h *harness) sendSMS(key, mobile, text string) {
	require.NoError(h.t, h.Client.SendSMS(h.t.Context(), key, authority.SMS{Mobile: mobile, Text: text}))
}

func TestMessagesListsOneRecipientNewestFirst(t *testing.T) {
	h := startHarness(t, simulator.Config{})

	h.sendSMS("1", meera.Mobile, "first")
	h.sendSMS("2", "6000000000", "other")
	h.sendSMS("3", meera.Mobile, "second")

	assert.Equal(t, []string{"second", "first"}, h.getFieldValues("/messages?to="+meera.Mobile, "text"))
}

func TestMessagesIsAnEmptyArrayForANewRecipient(t *testing.T) {
	h := startHarness(t, simulator.Config{})

	assert.JSONEq(t, "[]", h.getPath("/messages?to=6000000000").Body.String())
}

func TestRepeatedKeySendsOneSMS(t *testing.T) {
	h := startHarness(t, simulator.Config{})

	h.sendSMS("key", meera.Mobile, "text")
	h.sendSMS("key", meera.Mobile, "text")

	assert.Len(t, h.ListMessages(meera.Mobile), 1)
}

func TestInboxKeepsTheLatest100MessagesOfARecipient(t *testing.T) {
	h := startHarness(t, simulator.Config{})

	for index := range 101 {
		h.sendSMS(strconv.Itoa(index), meera.Mobile, strconv.Itoa(index))
	}

	messages := h.ListMessages(meera.Mobile)
	require.Len(t, messages, 100)
	assert.Equal(t, "100", messages[0].Text)
}

func TestMailReachesTheInbox(t *testing.T) {
	h := startHarness(t, simulator.Config{})

	require.NoError(t, h.MailSender().Send(t.Context(), mailer.Message{To: "Meera@example.org", Text: "mail text"}))

	assert.Equal(t, []string{"mail text"}, h.getFieldValues("/messages?to=meera@example.org", "text"))
}

func TestMessagesToGeneratedResidentsAreNotPrinted(t *testing.T) {
	var terminal bytes.Buffer
	h := startHarness(t, simulator.Config{ResidentCount: 1, MessageLog: &terminal})
	residents := h.Residents()

	for _, index := range []int{0, len(residents) - 1} {
		message := mailer.Message{To: residents[index].Email, Text: "text"}
		require.NoError(t, h.MailSender().Send(t.Context(), message))
	}

	assert.Regexp(t, `^[0-9:]+ Message to meera@example.org: "text"\n$`, terminal.String())
}

func TestResidentsListsGeneratedOnesLast(t *testing.T) {
	h := startHarness(t, simulator.Config{ResidentCount: 3})
	fictionalMobiles := h.getFieldValues("/residents?generated=false", "mobile")

	mobiles := h.getFieldValues("/residents", "mobile")

	require.Len(t, mobiles, len(fictionalMobiles)+3)
	assert.Equal(t, fictionalMobiles, mobiles[:len(fictionalMobiles)])
}

func TestInboxPageForbidsInlineScripts(t *testing.T) {
	response := startHarness(t, simulator.Config{}).getPath("/")

	assert.Contains(t, response.Body.String(), "<title>Mohar inbox</title>")
	assert.Equal(t, "default-src 'self'", response.Header().Get("Content-Security-Policy"))
}
