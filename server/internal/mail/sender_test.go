package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/smtpinbox"
	"florin/server/internal/config"
	"florin/server/internal/mail"
	"florin/server/internal/message"
)

func createSettings(port int, tlsMode string) config.Mail {
	return config.Mail{
		Host:               "127.0.0.1",
		Port:               port,
		TLSMode:            tlsMode,
		From:               "Florin <no-reply@florin.example>",
		SMSAddressTemplate: "{number}@sms.example",
	}
}

func startSender(t *testing.T, tlsMode string) (*mail.Sender, *smtpinbox.Server) {
	server := smtpinbox.Start(t)
	sender, err := mail.NewSender(createSettings(server.Port, tlsMode))
	require.NoError(t, err)
	return sender, server
}

func TestSend_DeliversEmailWithAccentedText(t *testing.T) {
	sender, server := startSender(t, "none")

	err := sender.Send(t.Context(), message.Message{
		Channel: message.Email, Recipient: "camille@example.com", Subject: "Réinitialisation", Body: "C’était vous ?",
	})

	require.NoError(t, err)
	received := server.ListItems("camille@example.com")
	require.Len(t, received, 1)
	assert.Equal(t, "Réinitialisation", received[0].Subject)
	assert.Equal(t, "C’était vous ?", received[0].Body)
}

func TestSend_AddressesSMSThroughTemplate(t *testing.T) {
	sender, server := startSender(t, "none")

	err := sender.Send(t.Context(), message.Message{Channel: message.SMS, Recipient: "+33612345678", Body: "482913"})

	require.NoError(t, err)
	received := server.ListItems("33612345678@sms.example")
	require.Len(t, received, 1)
	assert.Equal(t, "482913", received[0].Body)
}

func TestSend_RefusesServerWithoutSTARTTLS(t *testing.T) {
	sender, server := startSender(t, "starttls")

	err := sender.Send(t.Context(), message.Message{Channel: message.Email, Recipient: "camille@example.com", Body: "482913"})

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, server.ListItems(""))
}

func TestSend_OmitsRecipientFromError(t *testing.T) {
	sender, _ := startSender(t, "none")

	err := sender.Send(t.Context(), message.Message{Channel: message.Email, Recipient: "camille@" + smtpinbox.RejectedDomain})

	require.ErrorContains(t, err, "no mailbox [recipient]")
	assert.NotContains(t, err.Error(), "camille")
}

func TestNewSender_NamesInvalidVariable(t *testing.T) {
	for variable, corruptSettings := range map[string]func(*config.Mail){
		"SMTP_TLS":             func(settings *config.Mail) { settings.TLSMode = "yes" },
		"SMTP_PORT":            func(settings *config.Mail) { settings.Port = 70000 },
		"MAIL_FROM":            func(settings *config.Mail) { settings.From = "Florin" },
		"SMS_ADDRESS_TEMPLATE": func(settings *config.Mail) { settings.SMSAddressTemplate = "sms@sms.example" },
	} {
		t.Run(variable, func(t *testing.T) {
			settings := createSettings(587, "starttls")
			corruptSettings(&settings)

			_, err := mail.NewSender(settings)

			assert.ErrorContains(t, err, variable)
		})
	}
}
