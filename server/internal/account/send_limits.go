package account

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/database"
)

const (
	resendCooldown    = 30 * time.Second
	sendLimitWindow   = time.Hour
	maxSendsPerWindow = 5
)

// reserveCode stores the code if every send limit allows it.
func (s *SignInService) reserveCode(ctx context.Context, code issuedCode) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		if !slices.Contains(s.UnlimitedDestinations, code.destination.address) {
			if err := checkDestinationLimits(ctx, tx, code); err != nil {
				return err
			}
			if err := s.checkClientLimit(ctx, tx, code); err != nil {
				return err
			}
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO otp_codes (id, destination, channel, code_hmac, client_hmac, created_at)
			VALUES ($1, $2, $3, $4, $5, $6)`,
			code.id, code.destination.address, code.destination.channel,
			s.computeHMAC(code.id.String()+code.value), code.clientHMAC, code.createdAt)
		if err != nil {
			return fmt.Errorf("insert code: %w", err)
		}
		if code.destination.channel == api.OtpChannelSms {
			return s.chargeSMSBudget(ctx, tx, code.createdAt)
		}
		return nil
	})
}

// releaseCode undoes reserveCode, so that a failed send counts toward no limit. A code that was
// tried in the meantime stays, because its attempts must stay limited.
func (s *SignInService) releaseCode(ctx context.Context, code issuedCode) error {
	_, err := s.DB.Exec(ctx, `
		WITH released AS (DELETE FROM otp_codes WHERE id = $1 AND attempt_count = 0 RETURNING channel)
		UPDATE sms_usage SET message_count = message_count - 1
		WHERE day = $2 AND EXISTS (SELECT FROM released WHERE channel = 'sms')`,
		code.id, code.createdAt)
	if err != nil {
		return fmt.Errorf("release code: %w", err)
	}
	return nil
}

func checkDestinationLimits(ctx context.Context, tx pgx.Tx, code issuedCode) error {
	if err := database.LockName(ctx, tx, "otp "+code.destination.address); err != nil {
		return err
	}
	sendTimes, err := database.CollectRows(ctx, tx, pgx.RowTo[time.Time], `
		SELECT created_at FROM otp_codes WHERE destination = $1 AND created_at > $2 ORDER BY created_at DESC`,
		code.destination.address, code.createdAt.Add(-sendLimitWindow))
	if err != nil {
		return fmt.Errorf("list recent codes: %w", err)
	}
	if len(sendTimes) >= maxSendsPerWindow {
		return apperror.RateLimited(sendTimes[maxSendsPerWindow-1].Add(sendLimitWindow).Sub(code.createdAt),
			"destination has had %d codes in the last hour", maxSendsPerWindow)
	}
	if len(sendTimes) > 0 {
		if remaining := sendTimes[0].Add(resendCooldown).Sub(code.createdAt); remaining > 0 {
			return apperror.RateLimited(remaining, "destination had a code less than %s ago", resendCooldown)
		}
	}
	return nil
}

// checkClientLimit takes no lock: a carrier's subscribers share an address and must not wait for
// each other, and a few sends above so high a limit do no harm.
func (s *SignInService) checkClientLimit(ctx context.Context, tx pgx.Tx, code issuedCode) error {
	var sendCount int
	var oldestSentAt time.Time
	err := tx.QueryRow(ctx, `
		SELECT count(*), coalesce(min(created_at), $2) FROM otp_codes WHERE client_hmac = $1 AND created_at > $2`,
		code.clientHMAC, code.createdAt.Add(-sendLimitWindow)).Scan(&sendCount, &oldestSentAt)
	if err != nil {
		return fmt.Errorf("count codes of the client: %w", err)
	}
	if sendCount >= s.Limits.HourlyLimitPerIP {
		return apperror.RateLimited(oldestSentAt.Add(sendLimitWindow).Sub(code.createdAt),
			"this IP address has requested %d codes in the last hour", sendCount)
	}
	return nil
}

func (s *SignInService) chargeSMSBudget(ctx context.Context, tx pgx.Tx, now time.Time) error {
	var messageCount int
	err := tx.QueryRow(ctx, `
		INSERT INTO sms_usage (day, message_count) VALUES ($1, 1)
		ON CONFLICT (day) DO UPDATE SET message_count = sms_usage.message_count + 1
		RETURNING message_count`, now).Scan(&messageCount)
	if err != nil {
		return fmt.Errorf("charge SMS budget: %w", err)
	}
	if messageCount > s.Limits.DailySMSBudget {
		slog.WarnContext(ctx, "OTP_DAILY_SMS_BUDGET is exhausted", "budget", s.Limits.DailySMSBudget)
		return newChannelError(api.OtpChannelSms, "has exhausted its daily budget")
	}
	return nil
}
