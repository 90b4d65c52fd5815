// Package mail sends e-mail.
package mail

import "context"

// Message is one plain-text e-mail.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Gateway sends e-mail. A nil error means that the mail server accepted the message.
type Gateway interface {
	Send(ctx context.Context, message Message) error
}
