package database

import (
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
)

// IsViolation reports whether err is a violation of the named constraint or unique index.
// The violation aborts the transaction, so return from InTransaction before the next statement.
func IsViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.ConstraintName == constraintName
}
