package database_test

import (
	"context"
	"errors"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/internal/database"
	"saaf.app/server/internal/database/databasetest"
)

// transactionLog records which values committed and which of their hooks ran.
type transactionLog struct {
	db         *database.DB
	hookValues []int
}

func newTransactionLog(t *testing.T) *transactionLog {
	t.Helper()
	db := databasetest.New(t)
	_, err := db.Exec(t.Context(), `CREATE TABLE numbers (value integer PRIMARY KEY)`)
	require.NoError(t, err)
	return &transactionLog{db: db}
}

// insertValue inserts in a transaction whose work then returns result.
func (l *transactionLog) insertValue(ctx context.Context, value int, result error) error {
	return l.db.InTransaction(ctx, func(ctx context.Context, _ pgx.Tx) error {
		database.AfterCommit(ctx, func(context.Context) { l.hookValues = append(l.hookValues, value) })
		_, err := l.db.Exec(ctx, `INSERT INTO numbers VALUES ($1)`, value)
		return errors.Join(err, result)
	})
}

func (l *transactionLog) assertCommitted(t *testing.T, expected ...int) {
	t.Helper()
	actual, err := database.CollectRows(t.Context(), l.db, pgx.RowTo[int], `SELECT value FROM numbers`)
	require.NoError(t, err)
	assert.ElementsMatch(t, expected, actual)
	assert.ElementsMatch(t, expected, l.hookValues)
}

func TestFailedWorkLeavesNoRowAndRunsNoHook(t *testing.T) {
	t.Parallel()
	log := newTransactionLog(t)

	require.ErrorIs(t, log.insertValue(t.Context(), 1, assert.AnError), assert.AnError)

	log.assertCommitted(t)
}

func TestInnerWorkCommitsWithTheOuterTransaction(t *testing.T) {
	t.Parallel()
	log := newTransactionLog(t)
	ctx, transaction := log.db.WithTransaction(t.Context())
	require.NoError(t, log.insertValue(ctx, 1, nil))
	log.assertCommitted(t)

	require.NoError(t, transaction.Commit(t.Context()))

	log.assertCommitted(t, 1)
}

func TestFailedInnerWorkSparesTheRestOfTheTransaction(t *testing.T) {
	t.Parallel()
	log := newTransactionLog(t)
	ctx, transaction := log.db.WithTransaction(t.Context())

	require.Error(t, log.insertValue(ctx, 1, assert.AnError))
	require.NoError(t, log.insertValue(ctx, 2, nil))
	require.True(t, database.IsViolation(log.insertValue(ctx, 2, nil), "numbers_pkey"))
	require.NoError(t, log.insertValue(ctx, 3, nil))
	require.NoError(t, transaction.Commit(t.Context()))

	log.assertCommitted(t, 2, 3)
}

func TestTransactionHoldsNoConnectionBeforeItsFirstStatement(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)

	_, transaction := db.WithTransaction(t.Context())
	defer transaction.Rollback(t.Context())

	assert.Zero(t, db.Pool().Stat().AcquiredConns())
}
