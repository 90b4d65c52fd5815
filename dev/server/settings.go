package main

import (
	"cmp"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"

	"saaf.app/server/dev/inbox"
	"saaf.app/server/internal/config"
)

// defaultVariables applies to each variable that the environment leaves empty.
var defaultVariables = map[string]string{
	"DATABASE_URL":             "postgres:///saaf_dev",
	"DATABASE_MAX_CONNECTIONS": "10",
	"HTTP_ADDRESS":             "127.0.0.1:8080",
	"INBOX_ADDRESS":            "127.0.0.1:8025",
	"ALLOWED_ORIGINS":          strings.Join(inbox.LoopbackOrigins, ","),
	"MEDIA_DIRECTORY":          "../../.data/media",
	"SECRET_KEY":               "a public secret for development only",
	"SUPPORT_EMAIL":            "support@example.test",
	"OTP_HOURLY_LIMIT_PER_IP":  "100000",
}

type settings struct {
	config.Config

	InboxAddress string
	IsSeeded     bool
}

func loadSettings() (settings, error) {
	variables := env.ToMap(os.Environ())
	for name, value := range defaultVariables {
		variables[name] = cmp.Or(variables[name], value)
	}
	variables["PUBLIC_URL"] = cmp.Or(variables["PUBLIC_URL"], "http://"+variables["HTTP_ADDRESS"])
	serverConfig, err := config.Load(variables)
	return settings{Config: serverConfig, InboxAddress: variables["INBOX_ADDRESS"], IsSeeded: variables["SEED"] != "false"}, err
}
