// Package config reads the server's settings from environment variables.
package config

import (
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"reflect"
	"slices"
	"strings"
	"time"
	_ "time/tzdata" // TIME_ZONE must not depend on the host's time zone database.

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength             = 32
	minDistinctSecretCharacters = 10
)

// Config holds every setting. docs/configuration.md describes them.
type Config struct {
	DatabaseURL            string         `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int32          `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string         `env:"REDIS_URL"`
	RedisNamespace         string         `env:"REDIS_NAMESPACE"          envDefault:"saaf"`
	HTTPAddress            string         `env:"HTTP_ADDRESS"             envDefault:"127.0.0.1:8080"`
	MetricsAddress         string         `env:"METRICS_ADDRESS"`
	PublicURL              string         `env:"PUBLIC_URL,notEmpty"`
	AllowedOrigins         []string       `env:"ALLOWED_ORIGINS"`
	TrustedProxyCount      int            `env:"TRUSTED_PROXY_COUNT"`
	Secret                 string         `env:"SECRET_KEY,notEmpty"`
	Location               *time.Location `env:"TIME_ZONE"                envDefault:"Asia/Kolkata"`
	EmergencyNumber        string         `env:"EMERGENCY_NUMBER"         envDefault:"112"`
	MapStyleURL            string         `env:"MAP_STYLE_URL"`
	SupportEmail           string         `env:"SUPPORT_EMAIL"`
	MediaDirectory         string         `env:"MEDIA_DIRECTORY"`
	LogLevel               slog.Level     `env:"LOG_LEVEL" envDefault:"info"`

	OTP  OTP  `envPrefix:"OTP_"`
	SMTP SMTP `envPrefix:"SMTP_"`
	SMS  SMS  `envPrefix:"SMS_"`
	S3   S3   `envPrefix:"S3_"`
}

// OTP holds the deployment-wide limits on sign-in codes.
type OTP struct {
	Countries        []string `env:"COUNTRIES"           envDefault:"IN"`
	DailySMSBudget   int      `env:"DAILY_SMS_BUDGET"    envDefault:"10000"`
	HourlyLimitPerIP int      `env:"HOURLY_LIMIT_PER_IP" envDefault:"1000"`
}

// SMTP configures the mail server. An empty Host disables e-mail.
type SMTP struct {
	Host     string `env:"HOST"`
	Port     int    `env:"PORT"     envDefault:"587"`
	Security string `env:"SECURITY" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM"`
}

// SMS configures the HTTP SMS provider. An empty URL disables SMS.
type SMS struct {
	URL              string `env:"URL"`
	AuthHeader       string `env:"AUTH_HEADER"        envDefault:"Authorization"`
	AuthValue        string `env:"AUTH_VALUE"`
	SenderID         string `env:"SENDER_ID"`
	EntityID         string `env:"DLT_ENTITY_ID"`
	SignInTemplateID string `env:"DLT_SIGN_IN_TEMPLATE_ID"`
	AlertTemplateID  string `env:"DLT_ALERT_TEMPLATE_ID"`
	TestTemplateID   string `env:"DLT_TEST_TEMPLATE_ID"`
	// FieldNames renames the request's fields to the provider's, such as "to:mobile,body:message".
	FieldNames map[string]string `env:"FIELD_NAMES"`
	Encoding   string            `env:"ENCODING"    envDefault:"json"`
	// SuccessText is text that the response must contain, for providers that refuse with 200.
	SuccessText string `env:"SUCCESS_TEXT"`
}

// S3 configures the media bucket. An empty Bucket selects MediaDirectory.
type S3 struct {
	Bucket          string `env:"BUCKET"`
	Region          string `env:"REGION"            envDefault:"ap-south-1"`
	Endpoint        string `env:"ENDPOINT"`
	AccessKeyID     string `env:"ACCESS_KEY_ID"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY"`
}

// Load parses and checks the variables. Its error names each one that is missing or invalid.
func Load(variables map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if aggregate, ok := errors.AsType[env.AggregateError](err); ok {
		return Config{}, describeErrors(aggregate.Errors)
	}
	if err != nil {
		return Config{}, fmt.Errorf("read environment variables: %w", err)
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	return config, config.validate()
}

// DeriveKey returns a 256-bit key that is independent of the keys for other purposes.
func (c Config) DeriveKey(purpose string) []byte {
	mac := hmac.New(sha256.New, []byte(c.Secret))
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}

func (c Config) validate() error {
	distinctCharacters := slices.Compact(slices.Sorted(slices.Values([]byte(c.Secret))))
	switch {
	case len(c.Secret) < minSecretLength || len(distinctCharacters) < minDistinctSecretCharacters:
		return fmt.Errorf("SECRET_KEY is weak: it needs %d random characters; use `openssl rand -hex 32`", minSecretLength)
	case !isHTTPURL(c.PublicURL):
		return fmt.Errorf("PUBLIC_URL must be an http or https URL, not %q", c.PublicURL)
	case c.MapStyleURL != "" && !isHTTPURL(c.MapStyleURL):
		return fmt.Errorf("MAP_STYLE_URL must be an http or https URL, not %q", c.MapStyleURL)
	case c.SMS.URL != "" && !isHTTPURL(c.SMS.URL):
		return errors.New("SMS_URL must be an http or https URL")
	case c.DatabaseMaxConnections < 2:
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least 2, not %d", c.DatabaseMaxConnections)
	}
	return nil
}

func isHTTPURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}

// describeErrors joins the errors on one line, with variable names in place of Go field names.
func describeErrors(causes []error) error {
	descriptions := make([]string, len(causes))
	for index, cause := range causes {
		descriptions[index] = cause.Error()
		if parseError, ok := errors.AsType[env.ParseError](cause); ok {
			variableName := findVariableName(reflect.TypeFor[Config](), parseError.Name)
			descriptions[index] = fmt.Sprintf("%s is invalid: %v", variableName, parseError.Err)
		}
	}
	return errors.New(strings.Join(descriptions, "; "))
}

func findVariableName(structType reflect.Type, fieldName string) string {
	for field := range structType.Fields() {
		if prefix, isGroup := field.Tag.Lookup("envPrefix"); isGroup {
			if name := findVariableName(field.Type, fieldName); name != "" {
				return prefix + name
			}
		} else if field.Name == fieldName {
			return field.Tag.Get("env")
		}
	}
	return ""
}
