// Package idempotency makes a repeated write return its first response.
//
// A request with a key runs in one database transaction, and its 2xx response is stored in that
// transaction. A crash therefore keeps both the write and the response, or neither. Of concurrent
// requests with one key, the primary key lets one commit; the others roll back and replay it.
package idempotency

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/jobs"
)

// Header is the request header that carries the key.
const Header = "Idempotency-Key"

// JobExpire is the type of the job that deletes old responses.
const JobExpire = "idempotency:expire"

const retention = 28 * 24 * time.Hour

// Store keeps the responses of each user's keyed requests.
type Store struct {
	DB    *database.DB
	Clock clock.Clock
}

type requestIdentity struct {
	userID uuid.UUID
	key    string
	target string
}

// Serve runs handler at most once successfully for the caller's key. If it returns an error, it
// has written no response.
func (s *Store) Serve(writer http.ResponseWriter, request *http.Request, handler http.Handler) error {
	ctx := request.Context()
	identity := requestIdentity{auth.GetCaller(ctx).ID, request.Header.Get(Header), request.Method + " " + request.URL.Path}
	if isReplayed, err := s.replayResponse(ctx, writer, identity); isReplayed || err != nil {
		return err
	}

	response := &responseBuffer{header: http.Header{}, status: http.StatusOK}
	isStored, err := s.runAndStore(request, handler, identity, response)
	if err != nil {
		return err
	}
	if !isStored {
		// A concurrent request with this key may have won, and be the reason for a refusal.
		if isReplayed, err := s.replayResponse(ctx, writer, identity); isReplayed || err != nil {
			return err
		}
	}
	response.copyTo(writer)
	return nil
}

// ListJobs returns the job definitions of this package.
func (s *Store) ListJobs() []jobs.Definition {
	return []jobs.Definition{jobs.DefineRecurring(JobExpire, "@every 1h", func(ctx context.Context) error {
		_, err := s.DB.Exec(ctx, `DELETE FROM idempotent_responses WHERE created_at < $1`, s.Clock.Now().Add(-retention))
		return err
	})}
}

// DeleteResponses deletes every user's stored responses that describe one of the resources. The
// path names the resource, except in the two operations that create one with personal data in it
// on behalf of another user. It reads the whole table, so it belongs in a job.
func DeleteResponses(ctx context.Context, querier database.Querier, resourceIDs []uuid.UUID) error {
	if len(resourceIDs) == 0 {
		return nil
	}
	_, err := querier.Exec(ctx, `
		DELETE FROM idempotent_responses
		WHERE CASE
			WHEN request_target = 'POST /users' OR request_target LIKE '%/cleaning-report'
				THEN convert_from(body, 'UTF8')::json ->> 'id'
			ELSE lower(split_part(request_target, '/', 3))
		END IN (SELECT unnest($1::uuid[])::text)`, resourceIDs)
	if err != nil {
		return fmt.Errorf("delete stored responses of %d resources: %w", len(resourceIDs), err)
	}
	return nil
}

func (s *Store) runAndStore(
	request *http.Request, handler http.Handler, identity requestIdentity, response *responseBuffer,
) (isStored bool, err error) {
	ctx := request.Context()
	transactionContext, transaction := s.DB.WithTransaction(ctx)
	defer transaction.Rollback(ctx)
	handler.ServeHTTP(response, request.WithContext(transactionContext))

	if response.status >= http.StatusInternalServerError {
		return false, nil
	}
	if response.status >= http.StatusMultipleChoices {
		// As without a key, a refusal keeps the writes that the handler completed before it.
		if err := transaction.Commit(ctx); err != nil && !errors.Is(err, pgx.ErrTxCommitRollback) {
			return false, err
		}
		return false, nil
	}
	result, err := s.DB.Exec(transactionContext, `
		INSERT INTO idempotent_responses (user_id, key, request_target, status, body, created_at)
		VALUES ($1, $2, $3, $4, coalesce($5::bytea, ''), $6) ON CONFLICT DO NOTHING`,
		identity.userID, identity.key, identity.target, response.status, response.body.Bytes(), s.Clock.Now())
	if err != nil {
		return false, fmt.Errorf("store response: %w", err)
	}
	if result.RowsAffected() == 0 {
		return false, nil
	}
	return true, transaction.Commit(ctx)
}

func (s *Store) replayResponse(ctx context.Context, writer http.ResponseWriter, identity requestIdentity) (bool, error) {
	var target string
	var status int
	var body []byte
	err := s.DB.QueryRow(ctx,
		`SELECT request_target, status, body FROM idempotent_responses WHERE user_id = $1 AND key = $2`,
		identity.userID, identity.key).Scan(&target, &status, &body)
	if errors.Is(err, pgx.ErrNoRows) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("load stored response: %w", err)
	}
	if target != identity.target {
		return false, apperror.InvalidField(Header, api.FieldErrorCodeDuplicate, "%s was already used for %s", Header, target)
	}
	header := http.Header{"Idempotent-Replayed": {"true"}}
	if len(body) > 0 {
		header.Set("Content-Type", "application/json")
	}
	(&responseBuffer{header: header, status: status, body: *bytes.NewBuffer(body)}).copyTo(writer)
	return true, nil
}
