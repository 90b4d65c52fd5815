package database

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Transaction is a database transaction that a context carries. It begins with its first
// statement, so it holds no connection while, for example, a request body is being read.
// It is not safe for concurrent use.
type Transaction struct {
	pool        *pgxpool.Pool
	tx          pgx.Tx
	commitHooks []func(context.Context)
}

type transactionKey struct{}

// WithTransaction returns a context whose statements all run in one new transaction, which the
// caller must commit or roll back. Features use InTransaction instead.
func (db *DB) WithTransaction(ctx context.Context) (context.Context, *Transaction) {
	transaction := &Transaction{pool: db.pool}
	return context.WithValue(ctx, transactionKey{}, transaction), transaction
}

// InTransaction runs work atomically: an error undoes its statements and drops its AfterCommit
// hooks. If ctx already carries a transaction, the statements commit with that transaction.
func (db *DB) InTransaction(ctx context.Context, work func(ctx context.Context, tx pgx.Tx) error) error {
	if current := getTransaction(ctx); current != nil {
		return current.runAtomically(ctx, work)
	}
	transactionContext, transaction := db.WithTransaction(ctx)
	defer transaction.Rollback(ctx)
	if err := transaction.runAtomically(transactionContext, work); err != nil {
		return err
	}
	return transaction.Commit(ctx)
}

// AfterCommit runs hook once the transaction of ctx has committed, or at once if there is none.
// A crash can skip the hook, so a recurring job must recover any work that it would start.
func AfterCommit(ctx context.Context, hook func(ctx context.Context)) {
	if current := getTransaction(ctx); current != nil {
		current.commitHooks = append(current.commitHooks, hook)
		return
	}
	hook(context.WithoutCancel(ctx))
}

// Commit commits the statements and then runs the AfterCommit hooks. ctx must be the context
// that was passed to WithTransaction.
func (t *Transaction) Commit(ctx context.Context) error {
	ctx = context.WithoutCancel(ctx)
	tx, hooks := t.tx, t.commitHooks
	t.tx, t.commitHooks = nil, nil
	if tx != nil {
		if err := tx.Commit(ctx); err != nil {
			return fmt.Errorf("commit transaction: %w", err)
		}
	}
	for _, hook := range hooks {
		hook(ctx)
	}
	return nil
}

// Rollback undoes the statements. After Commit it does nothing.
func (t *Transaction) Rollback(ctx context.Context) {
	if t.tx != nil {
		// pgx closes the connection if the rollback fails, which also ends the transaction.
		_ = t.tx.Rollback(context.WithoutCancel(ctx))
	}
	t.tx, t.commitHooks = nil, nil
}

func getTransaction(ctx context.Context) *Transaction {
	transaction, _ := ctx.Value(transactionKey{}).(*Transaction)
	return transaction
}

func (t *Transaction) begin(ctx context.Context) (pgx.Tx, error) {
	if t.tx == nil {
		tx, err := t.pool.Begin(ctx)
		if err != nil {
			return nil, fmt.Errorf("begin transaction: %w", err)
		}
		t.tx = tx
	}
	return t.tx, nil
}

// runAtomically needs a savepoint only if earlier statements must survive a failure of work.
func (t *Transaction) runAtomically(ctx context.Context, work func(context.Context, pgx.Tx) error) error {
	if t.tx != nil {
		hookCount := len(t.commitHooks)
		err := pgx.BeginFunc(ctx, t.tx, func(savepoint pgx.Tx) error { return work(ctx, savepoint) })
		if err != nil {
			t.commitHooks = t.commitHooks[:hookCount]
		}
		return err
	}
	tx, err := t.begin(ctx)
	if err != nil {
		return err
	}
	if err := work(ctx, tx); err != nil {
		t.Rollback(ctx)
		return err
	}
	return nil
}

// LockName waits for an advisory lock on name, and holds it until the transaction ends.
func LockName(ctx context.Context, tx pgx.Tx, name string) error {
	if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, name); err != nil {
		return fmt.Errorf("take advisory lock: %w", err)
	}
	return nil
}
