// Package inbox keeps the SMS and mail that development stand-ins would have delivered.
package inbox

import (
	"log"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/simplelru"
)

const (
	maxRecipientCount = 20_000
	maxMessageCount   = 100
)

// Message is one SMS or mail.
type Message struct {
	To     string    `json:"to"`
	Text   string    `json:"text"`
	SentAt time.Time `json:"sentAt"`
}

// Inbox holds the latest 100 messages of the latest 20,000 recipients in memory. It is safe for
// concurrent use.
type Inbox struct {
	logger *log.Logger

	mutex               sync.Mutex
	messagesByRecipient *simplelru.LRU[string, []Message]
	feed                []Message
}

// New returns an empty Inbox that prints announced messages to logger.
func New(logger *log.Logger) (*Inbox, error) {
	messagesByRecipient, err := simplelru.NewLRU[string, []Message](maxRecipientCount, nil)
	if err != nil {
		return nil, err
	}
	return &Inbox{logger: logger, messagesByRecipient: messagesByRecipient}, nil
}

// Store keeps message for ListMessages.
func (i *Inbox) Store(message Message) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	recipient := strings.ToLower(message.To)
	messages, _ := i.messagesByRecipient.Get(recipient)
	i.messagesByRecipient.Add(recipient, prependMessage(messages, message))
}

// Announce prints message and adds it to the feed.
func (i *Inbox) Announce(message Message) {
	i.logger.Printf("Message to %s: %q", message.To, message.Text)
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.feed = prependMessage(i.feed, message)
}

// ListMessages returns the messages to a mobile number or email address, newest first.
func (i *Inbox) ListMessages(recipient string) []Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	messages, _ := i.messagesByRecipient.Peek(strings.ToLower(recipient))
	return append([]Message{}, messages...)
}

// ListFeed returns the announced messages of all recipients, newest first.
func (i *Inbox) ListFeed() []Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return append([]Message{}, i.feed...)
}

func prependMessage(messages []Message, message Message) []Message {
	return slices.Insert(messages[:min(len(messages), maxMessageCount-1)], 0, message)
}
