package sms

import (
	"context"
	"errors"
)

// ErrUnconfigured is the result of every message in a deployment that has no SMS provider.
var ErrUnconfigured = errors.New("SMS_URL is not set")

// UnconfiguredGateway is the gateway of a deployment that has no SMS provider.
type UnconfiguredGateway struct{}

// Send implements Gateway.
func (UnconfiguredGateway) Send(context.Context, Message) error {
	return ErrUnconfigured
}
