// Package fake holds the development stand-ins for the server's external systems.
package fake

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"saaf.app/server/api"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/mail"
	"saaf.app/server/internal/sms"
)

// Message is an SMS or e-mail that a fake gateway accepted.
type Message struct {
	Channel api.OtpChannel `json:"channel"`
	To      string         `json:"to"`
	Body    string         `json:"body"`
	SentAt  time.Time      `json:"sentAt"`
}

// MessageLog prints and keeps the messages of the fake SMS and mail gateways.
type MessageLog struct {
	Clock  clock.Clock
	Output io.Writer

	mutex    sync.Mutex
	messages []Message
}

// ListMessages returns the messages to a recipient, or to anyone if it is empty, newest first.
func (l *MessageLog) ListMessages(recipient string) []Message {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	messages := []Message{}
	for _, message := range slices.Backward(l.messages) {
		if recipient == "" || message.To == recipient {
			messages = append(messages, message)
		}
	}
	return messages
}

func (l *MessageLog) appendMessage(channel api.OtpChannel, to, body string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.messages = append(l.messages, Message{Channel: channel, To: to, Body: body, SentAt: l.Clock.Now()})
	_, err := fmt.Fprintf(l.Output, "%s to %s: %s\n", channel, to, body)
	return err
}

// SMSGateway logs text messages instead of sending them.
type SMSGateway struct {
	Log       *MessageLog
	IsFailing atomic.Bool
}

// Send implements sms.Gateway.
func (g *SMSGateway) Send(_ context.Context, message sms.Message) error {
	if g.IsFailing.Load() {
		return errors.New("the fake SMS gateway is set to fail")
	}
	return g.Log.appendMessage(api.OtpChannelSms, message.To, message.Body)
}

// MailGateway logs e-mail instead of sending it.
type MailGateway struct {
	Log *MessageLog
}

// Send implements mail.Gateway.
func (g *MailGateway) Send(_ context.Context, message mail.Message) error {
	return g.Log.appendMessage(api.OtpChannelEmail, message.To, message.Body)
}

// PushMessage is a notification that the fake push gateway accepted.
type PushMessage struct {
	UserID       uuid.UUID        `json:"userId"`
	Notification api.Notification `json:"notification"`
}

// PushGateway keeps notifications in memory, for the app's fake gateway to replay.
type PushGateway struct {
	mutex    sync.Mutex
	messages []PushMessage
}

// Send implements notification.PushGateway.
func (g *PushGateway) Send(_ context.Context, userID uuid.UUID, notification api.Notification) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.messages = append(g.messages, PushMessage{UserID: userID, Notification: notification})
	return nil
}

// ListMessages returns the messages of a user, or of everyone if userID is empty, oldest first.
func (g *PushGateway) ListMessages(userID string) []PushMessage {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.DeleteFunc(append([]PushMessage{}, g.messages...), func(message PushMessage) bool {
		return userID != "" && message.UserID.String() != userID
	})
}
