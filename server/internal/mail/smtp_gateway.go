package mail

import (
	"context"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"saaf.app/server/internal/config"
)

const smtpTimeout = 10 * time.Second

// SMTPGateway sends each message over a new SMTP connection.
type SMTPGateway struct {
	client *gomail.Client
	from   string
}

// NewSMTPGateway checks the settings and returns a gateway.
func NewSMTPGateway(settings config.SMTP) (*SMTPGateway, error) {
	if _, err := netmail.ParseAddress(settings.From); err != nil {
		return nil, fmt.Errorf("SMTP_FROM must be an e-mail address, not %q", settings.From)
	}
	security, isKnown := map[string]gomail.Option{
		"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
		"tls":      gomail.WithSSL(),
		"none":     gomail.WithTLSPolicy(gomail.NoTLS),
	}[settings.Security]
	if !isKnown {
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, not %q", settings.Security)
	}
	options := []gomail.Option{security, gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_HOST or SMTP_PORT is invalid: %w", err)
	}
	return &SMTPGateway{client: client, from: settings.From}, nil
}

// Send implements Gateway.
func (g *SMTPGateway) Send(ctx context.Context, message Message) error {
	if err := g.sendMessage(ctx, message); err != nil {
		// Mail servers quote the recipient in refusals, and the log must hold no contact.
		return fmt.Errorf("send e-mail: %s", strings.ReplaceAll(err.Error(), message.To, "recipient"))
	}
	return nil
}

func (g *SMTPGateway) sendMessage(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := email.From(g.from); err != nil {
		return err
	}
	if err := email.To(message.To); err != nil {
		return err
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)
	return g.client.DialAndSendWithContext(ctx, email)
}
