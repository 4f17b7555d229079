package config

// Mail configures the SMTP server that delivers e-mail and, through a gateway, SMS.
type Mail struct {
	Host string `env:"SMTP_HOST,notEmpty"`
	Port int    `env:"SMTP_PORT"          envDefault:"587"`
	// TLSMode is starttls, implicit, or none for a relay on the same host.
	TLSMode  string `env:"SMTP_TLS"      envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
	// SMSAddressTemplate is the gateway's address, in which {number} stands for the E.164 digits.
	SMSAddressTemplate string `env:"SMS_ADDRESS_TEMPLATE,notEmpty"`
}
