// Package inbox is the development stand-in for e-mail and SMS delivery.
package inbox

import (
	"context"
	"regexp"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"florin/server/internal/message"
)

const maxItemCount = 500

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Item is a received message.
type Item struct {
	ID      uuid.UUID       `json:"id"`
	Channel message.Channel `json:"channel"`
	To      string          `json:"to"`
	Subject string          `json:"subject"`
	Body    string          `json:"body"`
	// Code is the one-time code in Body, if there is one.
	Code   string    `json:"code,omitempty"`
	SentAt time.Time `json:"sentAt"`
}

// Inbox keeps the latest messages in memory. Its zero value is empty and ready.
type Inbox struct {
	mutex sync.Mutex
	items []Item
}

// Send implements message.Sender.
func (i *Inbox) Send(_ context.Context, received message.Message) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.items = slices.Insert(i.items[:min(len(i.items), maxItemCount-1)], 0, Item{
		ID:      uuid.New(),
		Channel: received.Channel,
		To:      received.Recipient,
		Subject: received.Subject,
		Body:    received.Body,
		Code:    codePattern.FindString(received.Body),
		SentAt:  time.Now().UTC(),
	})
	return nil
}

// ListItems returns the messages to recipient, or all of them if it is empty, newest first.
func (i *Inbox) ListItems(recipient string) []Item {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	items := []Item{}
	for _, item := range i.items {
		if recipient == "" || item.To == recipient {
			items = append(items, item)
		}
	}
	return items
}
