version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - dupl
    - durationcheck
    - errname
    - errorlint
    - exhaustive
    - gocognit
    - gocritic
    - intrange
    - misspell
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - sloglint
    - testifylint
    - unconvert
    - usestdlibvars
    - usetesting
    - wastedassign
  settings:
    errcheck:
      # Closing a reader or a connection has no failure that the caller could handle.
      exclude-functions:
        - (io.Closer).Close
        - (io.ReadCloser).Close
        - (net.Conn).Close
        - (*database/sql.DB).Close
        - (*github.com/gorilla/websocket.Conn).Close
        - (*github.com/jackc/pgx/v5.Conn).Close
        - (github.com/golang-migrate/migrate/v4/database.Driver).Close
        - (*saaf.app/server/internal/jobs.RedisQueue).Close
    exhaustive:
      default-signifies-exhaustive: true
    gocognit:
      min-complexity: 25
    depguard:
      rules:
        # Only entry points and tests assemble the server.
        assembly:
          files:
            - '**/server/internal/**'
            - '!$test'
            - '!**/internal/app/**'
            - '!**/internal/apitest/**'
          deny:
            - pkg: saaf.app/server/internal/app$
            - pkg: saaf.app/server/internal/httpapi
            - pkg: saaf.app/server/internal/apitest
        # Base packages and adapters import no feature.
        base:
          files:
            - '**/internal/{apperror,audit,auth,clock,config,contact,dashboard,database,geo,idempotency,jobs}/*.go'
            - '**/internal/{live,mail,media,notification,problem,s3store,sms,telemetry,validation,zone}/*.go'
            - '!$test'
          deny: &features
            - pkg: saaf.app/server/internal/account$
            - pkg: saaf.app/server/internal/alert$
            - pkg: saaf.app/server/internal/analytics$
            - pkg: saaf.app/server/internal/deletion$
            - pkg: saaf.app/server/internal/facility$
            - pkg: saaf.app/server/internal/lifecycle$
            - pkg: saaf.app/server/internal/report$
            - pkg: saaf.app/server/internal/schedule$
            - pkg: saaf.app/server/internal/shift$
            - pkg: saaf.app/server/internal/task$
        # Features do not import each other; packages such as lifecycle and deletion join them.
        features:
          files:
            - '**/internal/{account,alert,analytics,facility,report,schedule,shift,task}/*.go'
            - '!$test'
          deny: *features

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [saaf.app/server]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
