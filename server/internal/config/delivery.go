package config

// SMTP holds the settings of the mail server. An empty Host turns mail off.
type SMTP struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM"`
}

// Kannel holds the settings of the SMS gateway. An empty URL turns phone sign-in off.
type Kannel struct {
	URL      string `env:"KANNEL_URL"`
	Username string `env:"KANNEL_USERNAME"`
	Password string `env:"KANNEL_PASSWORD"`
}
