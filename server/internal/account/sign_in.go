package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/config"
	"saaf.app/server/internal/contact"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/jobs"
	"saaf.app/server/internal/mail"
	"saaf.app/server/internal/sms"
)

// JobExpireCodes is the type of the job that deletes codes that no longer count toward a limit.
const JobExpireCodes = "account:expire_codes"

const (
	codeLifetime    = 10 * time.Minute
	maxAttemptCount = 5
	codeValueCount  = 1_000_000
)

// SignInService sends and verifies one-time codes.
type SignInService struct {
	DB       *database.DB
	Clock    clock.Clock
	Sessions *auth.Sessions
	Limits   config.OTP
	HashKey  []byte
	// SMS and Mail are nil if the deployment lacks that channel.
	SMS  sms.Gateway
	Mail mail.Gateway
	// UnlimitedDestinations lists normalized destinations that have no send limit.
	UnlimitedDestinations []string
}

// issuedCode is a row of otp_codes, with the code in clear text.
type issuedCode struct {
	id          uuid.UUID
	destination destination
	value       string
	clientHMAC  []byte
	createdAt   time.Time
}

// ListChannels returns the channels that can send a code.
func (s *SignInService) ListChannels() []api.OtpChannel {
	channels := []api.OtpChannel{}
	if s.SMS != nil {
		channels = append(channels, api.OtpChannelSms)
	}
	if s.Mail != nil {
		channels = append(channels, api.OtpChannelEmail)
	}
	return channels
}

// SendCode sends a new code, which replaces the destination's earlier ones. It never reads the
// table of users, so its response cannot reveal whether an account exists.
func (s *SignInService) SendCode(ctx context.Context, request api.OtpRequest) (api.OtpChallenge, error) {
	destination, err := s.parseReachableDestination(request.Destination)
	if err != nil {
		return api.OtpChallenge{}, err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return api.OtpChallenge{}, fmt.Errorf("generate code: %w", err)
	}
	code := issuedCode{
		id: database.NewID(), destination: destination, value: fmt.Sprintf("%06d", number),
		clientHMAC: s.computeHMAC(auth.GetClientAddress(ctx).String()), createdAt: s.Clock.Now(),
	}
	if err := s.reserveCode(ctx, code); err != nil {
		return api.OtpChallenge{}, err
	}
	// A client that disconnects must not turn a delivered message into a failed, uncounted one.
	ctx = context.WithoutCancel(ctx)
	if err := s.deliverCode(ctx, code, request.Language); err != nil {
		return api.OtpChallenge{}, errors.Join(
			apperror.New(apperror.KindUnavailable, api.ErrorCodeOtpSendFailed, "the %s gateway failed", destination.channel),
			err, s.releaseCode(ctx, code))
	}
	return api.OtpChallenge{
		Destination: destination.address, Channel: destination.channel,
		ExpiresInSeconds: int(codeLifetime.Seconds()), ResendAfterSeconds: int(resendCooldown.Seconds()),
	}, nil
}

// VerifyCode exchanges a code for a session. The first sign-in creates a citizen account.
func (s *SignInService) VerifyCode(ctx context.Context, verification api.OtpVerification) (api.Session, error) {
	var session api.Session
	destination, err := parseDestination(verification.Destination)
	if err != nil {
		return session, err
	}
	if err := s.consumeCode(ctx, destination, contact.NormalizeDigits(verification.Code)); err != nil {
		return session, err
	}
	column := destination.getColumn()
	session.User, err = database.CollectOneRow(ctx, s.DB, pgx.RowToStructByName[api.User], `
		INSERT INTO users (id, `+column+`, created_at, last_sign_in_at) VALUES ($1, $2, $3, $3)
		ON CONFLICT (`+column+`) DO UPDATE SET last_sign_in_at = $3
		RETURNING `+userColumns,
		database.NewID(), destination.address, s.Clock.Now())
	if err != nil {
		return session, fmt.Errorf("record sign-in: %w", err)
	}
	if session.User.IsSuspended {
		return session, apperror.New(apperror.KindForbidden, api.ErrorCodeAccountSuspended, "the account is suspended")
	}
	client := api.ClientKindPhone
	if verification.Client != nil {
		client = *verification.Client
	}
	session.Token, session.ExpiresAt, err = s.Sessions.IssueToken(session.User.ID, session.User.Role, client)
	return session, err
}

// ListJobs returns the job definitions of this package.
func (s *SignInService) ListJobs() []jobs.Definition {
	return []jobs.Definition{jobs.DefineRecurring(JobExpireCodes, "@every 10m", func(ctx context.Context) error {
		_, err := s.DB.Exec(ctx, `DELETE FROM otp_codes WHERE created_at < $1`, s.Clock.Now().Add(-sendLimitWindow))
		return err
	})}
}

func (s *SignInService) parseReachableDestination(text string) (destination, error) {
	parsed, err := parseDestination(text)
	if err != nil {
		return parsed, err
	}
	if !slices.Contains(s.ListChannels(), parsed.channel) {
		return parsed, newChannelError(parsed.channel, "is not configured")
	}
	if parsed.channel == api.OtpChannelSms && !slices.Contains(s.Limits.Countries, contact.GetPhoneCountry(parsed.address)) {
		return parsed, apperror.InvalidField("destination", api.FieldErrorCodeUnsupportedCountry,
			"destination must be a number of one of the countries %v", s.Limits.Countries)
	}
	return parsed, nil
}

// consumeCode counts the attempt before it compares, so that concurrent guesses share the limit.
func (s *SignInService) consumeCode(ctx context.Context, destination destination, value string) error {
	expiredError := apperror.New(apperror.KindInvalid, api.ErrorCodeOtpExpired, "destination has no valid code")
	var id uuid.UUID
	var expectedHMAC []byte
	var attemptCount int
	err := s.DB.QueryRow(ctx, `
		UPDATE otp_codes SET attempt_count = attempt_count + 1
		WHERE id = (SELECT id FROM otp_codes WHERE destination = $1 ORDER BY created_at DESC, id DESC LIMIT 1)
			AND NOT is_used AND created_at >= $2
		RETURNING id, code_hmac, attempt_count`,
		destination.address, s.Clock.Now().Add(-codeLifetime)).Scan(&id, &expectedHMAC, &attemptCount)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return expiredError
	case err != nil:
		return fmt.Errorf("count attempt: %w", err)
	case attemptCount > maxAttemptCount:
		return apperror.New(apperror.KindRateLimited, api.ErrorCodeOtpAttemptsExceeded,
			"the code was tried %d times; request a new one", maxAttemptCount)
	case !hmac.Equal(expectedHMAC, s.computeHMAC(id.String()+value)):
		return apperror.New(apperror.KindInvalid, api.ErrorCodeOtpIncorrect, "code is incorrect").
			WithParam("attemptsLeft", maxAttemptCount-attemptCount)
	}
	result, err := s.DB.Exec(ctx, `UPDATE otp_codes SET is_used = true WHERE id = $1 AND NOT is_used`, id)
	if err != nil {
		return fmt.Errorf("mark code as used: %w", err)
	}
	if result.RowsAffected() == 0 {
		return expiredError
	}
	return nil
}

func (s *SignInService) computeHMAC(text string) []byte {
	mac := hmac.New(sha256.New, s.HashKey)
	mac.Write([]byte(text))
	return mac.Sum(nil)
}

func newChannelError(channel api.OtpChannel, reason string) error {
	return apperror.New(apperror.KindInvalid, api.ErrorCodeOtpChannelUnavailable, "channel %s %s", channel, reason).
		WithParam("channel", channel)
}
