// Package message builds e-mail and SMS texts and delivers the ones that must not be lost.
package message

import (
	"context"
	"fmt"
	"strings"

	"florin/server/internal/user"
)

// Channel is the medium of a Message.
type Channel string

// The channels.
const (
	Email Channel = "email"
	SMS   Channel = "sms"
)

// Message is a plain-text e-mail or SMS.
type Message struct {
	Channel Channel
	// Recipient is an e-mail address or an E.164 number.
	Recipient string
	// Subject is empty in an SMS.
	Subject string
	Body    string
}

// Sender delivers a message, or returns an error.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Text is one translation of a Template. Body is a format string for fmt.Sprintf.
type Text struct {
	Subject string
	Body    string
}

// Template holds a text in every supported language.
type Template struct {
	English Text
	French  Text
}

// Render returns the message in language, with args formatted into its body.
func (t Template) Render(channel Channel, recipient string, language user.Language, args ...any) Message {
	text := t.English
	if language == user.French {
		text = t.French
	}
	message := Message{Channel: channel, Recipient: recipient, Body: fmt.Sprintf(text.Body, args...)}
	if channel == Email {
		message.Subject = text.Subject
	}
	return message
}

// MaskPhone hides an E.164 number but for its last two digits.
func MaskPhone(phone string) string {
	return "•••• " + phone[len(phone)-2:]
}

// MaskEmail hides the local part of an address but for its first character.
func MaskEmail(email string) string {
	_, domain, _ := strings.Cut(email, "@")
	return email[:1] + "•••@" + domain
}
