// Package httpapi connects the generated server interface to the features. Its middleware
// authenticates, authorizes and validates each request as the contract declares, so a handler
// only calls its feature and wraps the result.
package httpapi

import (
	"saaf.app/server/api"
	"saaf.app/server/internal/account"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/config"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/media"
	"saaf.app/server/internal/notification"
)

// Handler implements every operation of the contract.
type Handler struct {
	api.StrictServerInterface

	Config config.Config
	DB     *database.DB
	Clock  clock.Clock

	Accounts      *account.Service
	SignIn        *account.SignInService
	Notifications *notification.Service
	Media         *media.Service
}
