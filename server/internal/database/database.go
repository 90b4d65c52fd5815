// Package database wraps pgx with the transactions, migrations and pagination that features share.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
)

const connectTimeout = 5 * time.Second

// Querier runs statements. *DB and pgx.Tx implement it.
type Querier interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row
}

// DB is a connection pool. A statement whose context carries a transaction runs in it.
type DB struct {
	pool *pgxpool.Pool
}

// Options configures Open.
type Options struct {
	URL            string
	MaxConnections int32
	// Location is the time zone of the sessions and of every scanned timestamptz.
	Location *time.Location
}

// Open connects to PostgreSQL and checks that it responds.
func Open(ctx context.Context, options Options) (*DB, error) {
	config, err := pgxpool.ParseConfig(options.URL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.MaxConns = options.MaxConnections
	config.ConnConfig.ConnectTimeout = connectTimeout
	config.ConnConfig.RuntimeParams["timezone"] = options.Location.String()
	// PostGIS functions have high planner costs, which trigger JIT compilation for short queries.
	config.ConnConfig.RuntimeParams["jit"] = "off"
	// The default of 4 models spinning disks, and makes the planner combine large bitmaps where
	// an ordered index scan would stop after one page of results.
	config.ConnConfig.RuntimeParams["random_page_cost"] = "1.1"
	config.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		// Without this codec, pgx converts each uuid.UUID through its text form.
		pgxuuid.Register(connection.TypeMap())
		connection.TypeMap().RegisterType(&pgtype.Type{
			Name:  "timestamptz",
			OID:   pgtype.TimestamptzOID,
			Codec: &pgtype.TimestamptzCodec{ScanLocation: options.Location},
		})
		return nil
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("PostgreSQL is unreachable at DATABASE_URL: %w", err)
	}
	return &DB{pool: pool}, nil
}

// Close waits for running statements and closes every connection.
func (db *DB) Close() {
	db.pool.Close()
}

// Pool returns the underlying pool, which ignores the transaction of a context.
func (db *DB) Pool() *pgxpool.Pool {
	return db.pool
}

// Exec runs a statement that returns no rows.
func (db *DB) Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	querier, err := db.getQuerier(ctx)
	if err != nil {
		return pgconn.CommandTag{}, err
	}
	return querier.Exec(ctx, sql, arguments...)
}

// Query runs a statement that returns rows.
func (db *DB) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	querier, err := db.getQuerier(ctx)
	if err != nil {
		return nil, err
	}
	return querier.Query(ctx, sql, arguments...)
}

// QueryRow runs a statement that returns at most one row.
func (db *DB) QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row {
	querier, err := db.getQuerier(ctx)
	if err != nil {
		return failedRow{err}
	}
	return querier.QueryRow(ctx, sql, arguments...)
}

func (db *DB) getQuerier(ctx context.Context) (Querier, error) {
	if current := getTransaction(ctx); current != nil {
		return current.begin(ctx)
	}
	return db.pool, nil
}

type failedRow struct{ err error }

func (r failedRow) Scan(...any) error { return r.err }

// CollectRows runs a query and converts each row with scan, such as pgx.RowToStructByName[T].
// A query with no rows gives an empty slice, never nil.
func CollectRows[T any](
	ctx context.Context, querier Querier, scan pgx.RowToFunc[T], sql string, arguments ...any,
) ([]T, error) {
	rows, err := querier.Query(ctx, sql, arguments...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, scan)
}

// CollectOneRow runs a query and converts its first row with scan, or returns pgx.ErrNoRows.
func CollectOneRow[T any](
	ctx context.Context, querier Querier, scan pgx.RowToFunc[T], sql string, arguments ...any,
) (T, error) {
	rows, err := querier.Query(ctx, sql, arguments...)
	if err != nil {
		var zero T
		return zero, err
	}
	return pgx.CollectOneRow(rows, scan)
}

// NewID returns a time-ordered UUID (version 7) for a new row.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
