// Package mail delivers e-mail over SMTP, and SMS through an e-mail-to-SMS gateway.
package mail

import (
	"context"
	"fmt"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"florin/server/internal/config"
	"florin/server/internal/message"
)

const (
	numberPlaceholder = "{number}"
	smtpTimeout       = 8 * time.Second
)

var optionsByTLSMode = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"implicit": gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// Sender implements message.Sender with one SMTP connection per message.
type Sender struct {
	client             *gomail.Client
	from               string
	smsAddressTemplate string
}

// NewSender validates settings. It does not connect.
func NewSender(settings config.Mail) (*Sender, error) {
	tlsOption, isKnownMode := optionsByTLSMode[settings.TLSMode]
	if !isKnownMode {
		return nil, fmt.Errorf("SMTP_TLS=%q is not starttls, implicit or none", settings.TLSMode)
	}
	if err := gomail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	if !strings.Contains(settings.SMSAddressTemplate, numberPlaceholder) {
		return nil, fmt.Errorf("SMS_ADDRESS_TEMPLATE does not contain %s", numberPlaceholder)
	}
	options := []gomail.Option{tlsOption, gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthPlain),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_HOST and SMTP_PORT: %w", err)
	}
	return &Sender{client: client, from: settings.From, smsAddressTemplate: settings.SMSAddressTemplate}, nil
}

// Send returns once the SMTP server has accepted outgoing.
func (s *Sender) Send(ctx context.Context, outgoing message.Message) error {
	address := outgoing.Recipient
	if outgoing.Channel == message.SMS {
		address = strings.ReplaceAll(s.smsAddressTemplate, numberPlaceholder, strings.TrimPrefix(address, "+"))
	}
	if err := s.sendEmail(ctx, address, outgoing); err != nil {
		// SMTP errors quote the recipient, which must not reach the log.
		return fmt.Errorf("send channel=%s: %s", outgoing.Channel, strings.ReplaceAll(err.Error(), address, "[recipient]"))
	}
	return nil
}

func (s *Sender) sendEmail(ctx context.Context, address string, outgoing message.Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := email.From(s.from); err != nil {
		return err
	}
	if err := email.To(address); err != nil {
		return err
	}
	email.Subject(outgoing.Subject)
	email.SetBodyString(gomail.TypeTextPlain, outgoing.Body)
	return s.client.DialAndSendWithContext(ctx, email)
}
