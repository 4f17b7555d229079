// Package smtpinbox is a local SMTP server for tests of the production mail sender.
package smtpinbox

import (
	"context"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"florin/server/dev/inbox"
	"florin/server/internal/message"
)

// RejectedDomain is a domain whose mailboxes the server refuses.
const RejectedDomain = "rejected.example"

// Server stores each e-mail in Inbox under its envelope recipient.
type Server struct {
	inbox.Inbox
	Port int
}

// Start serves plain SMTP on a free port of 127.0.0.1 until the test ends.
func Start(t testing.TB) *Server {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{Port: listener.Addr().(*net.TCPAddr).Port}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{inbox: &server.Inbox}, nil
	}))
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })
	return server
}

type session struct {
	inbox     *inbox.Inbox
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if strings.HasSuffix(recipient, "@"+RejectedDomain) {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	email, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(email.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(email.Body))
	if err != nil {
		return err
	}
	return s.inbox.Send(context.Background(), message.Message{
		Channel:   message.Email,
		Recipient: s.recipient,
		Subject:   subject,
		Body:      strings.TrimSpace(string(body)),
	})
}
