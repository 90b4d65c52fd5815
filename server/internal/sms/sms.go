// Package sms sends text messages.
package sms

import "context"

// Template is the kind of a message. Indian carriers accept only texts registered on the DLT
// platform, so each kind has its own template id.
type Template string

// The kinds of message.
const (
	TemplateSignIn Template = "sign_in"
	TemplateAlert  Template = "alert"
	TemplateTest   Template = "test"
)

// Message is one text message.
type Message struct {
	To       string
	Body     string
	Template Template
}

// Gateway sends text messages. A nil error means that the provider accepted the message.
type Gateway interface {
	Send(ctx context.Context, message Message) error
}
