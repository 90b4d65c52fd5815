package sms

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"saaf.app/server/internal/config"
)

const (
	requestTimeout   = 10 * time.Second
	maxResponseBytes = 64 << 10
)

// HTTPGateway posts each message to a provider's HTTP API. Its errors omit the URL and the
// response body, which can hold a credential or the recipient's number.
type HTTPGateway struct {
	settings    config.SMS
	templateIDs map[Template]string
	client      *http.Client
}

// NewHTTPGateway checks the settings and returns a gateway.
func NewHTTPGateway(settings config.SMS) (*HTTPGateway, error) {
	if settings.Encoding != "json" && settings.Encoding != "form" {
		return nil, fmt.Errorf("SMS_ENCODING must be json or form, not %q", settings.Encoding)
	}
	return &HTTPGateway{
		settings: settings,
		templateIDs: map[Template]string{
			TemplateSignIn: settings.SignInTemplateID,
			TemplateAlert:  settings.AlertTemplateID,
			TemplateTest:   settings.TestTemplateID,
		},
		client: &http.Client{
			Timeout: requestTimeout,
			// A redirected POST becomes a GET, whose 200 would count as acceptance.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}, nil
}

// Send implements Gateway.
func (g *HTTPGateway) Send(ctx context.Context, message Message) error {
	request, err := g.buildRequest(ctx, message)
	if err != nil {
		return fmt.Errorf("build SMS request: %w", err)
	}
	response, err := g.client.Do(request)
	if err != nil {
		return fmt.Errorf("send SMS request: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	switch {
	case err != nil:
		return fmt.Errorf("read SMS response: %w", err)
	case response.StatusCode >= http.StatusMultipleChoices:
		return fmt.Errorf("the SMS provider responded with status %d", response.StatusCode)
	case !bytes.Contains(body, []byte(g.settings.SuccessText)):
		return errors.New("the SMS provider's response does not contain SMS_SUCCESS_TEXT")
	}
	return nil
}

func (g *HTTPGateway) buildRequest(ctx context.Context, message Message) (*http.Request, error) {
	fields, form := map[string]string{}, url.Values{}
	for name, value := range map[string]string{
		"to": message.To, "body": message.Body, "senderId": g.settings.SenderID,
		"entityId": g.settings.EntityID, "templateId": g.templateIDs[message.Template],
	} {
		if value != "" {
			name = cmp.Or(g.settings.FieldNames[name], name)
			fields[name] = value
			form.Set(name, value)
		}
	}
	contentType, body := "application/x-www-form-urlencoded", []byte(form.Encode())
	if g.settings.Encoding == "json" {
		document, err := json.Marshal(fields)
		if err != nil {
			return nil, err
		}
		contentType, body = "application/json", document
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.settings.URL, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", contentType)
	if g.settings.AuthValue != "" {
		request.Header.Set(g.settings.AuthHeader, g.settings.AuthValue)
	}
	return request, nil
}
