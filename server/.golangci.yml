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
      # Each rule names a layer of docs/architecture.md, and the files that may not import it.
      rules:
        # Only entry points and tests assemble the server.
        assembly:
          files:
            - '**/server/internal/**'
            - '!**/internal/{apitest,app,httpapi}/*.go'
            - '!$test'
          deny:
            - pkg: saaf.app/server/internal/apitest$
            - pkg: saaf.app/server/internal/app$
            - pkg: saaf.app/server/internal/httpapi$
        # A package that no row lists is treated as a feature.
        workflows:
          files:
            - '**/server/internal/**'
            - '!**/internal/{apitest,app,httpapi}/*.go'
            - '!**/internal/{cleaning,deletion,dispatch,duplicate,escalation,importer,lifecycle,open311,privacy,verification}/*.go'
            - '!$test'
          deny:
            - pkg: saaf.app/server/internal/cleaning$
            - pkg: saaf.app/server/internal/deletion$
            - pkg: saaf.app/server/internal/dispatch$
            - pkg: saaf.app/server/internal/duplicate$
            - pkg: saaf.app/server/internal/escalation$
            - pkg: saaf.app/server/internal/importer$
            - pkg: saaf.app/server/internal/lifecycle$
            - pkg: saaf.app/server/internal/open311$
            - pkg: saaf.app/server/internal/privacy$
            - pkg: saaf.app/server/internal/verification$
        # Features do not import each other; the workflows join them.
        features:
          files:
            - '**/server/internal/**'
            - '!**/internal/{apitest,app,httpapi}/*.go'
            - '!**/internal/{cleaning,deletion,dispatch,duplicate,escalation,importer,lifecycle,open311,privacy,verification}/*.go'
            - '!$test'
          deny:
            - pkg: saaf.app/server/internal/account$
            - pkg: saaf.app/server/internal/alert$
            - pkg: saaf.app/server/internal/analytics$
            - pkg: saaf.app/server/internal/apikey$
            - pkg: saaf.app/server/internal/facility$
            - pkg: saaf.app/server/internal/helpcenter$
            - pkg: saaf.app/server/internal/report$
            - pkg: saaf.app/server/internal/schedule$
            - pkg: saaf.app/server/internal/setup$
            - pkg: saaf.app/server/internal/shift$
            - pkg: saaf.app/server/internal/task$
        # Adapters and values know no rule of the product.
        shared:
          files:
            - '**/internal/{dashboard,database,datafile,jobs,mail,s3store,sms,telemetry}/*.go'
            - '**/internal/{apperror,clock,config,contact,geo}/*.go'
            - '!$test'
          deny:
            - pkg: saaf.app/server/internal/area$
            - pkg: saaf.app/server/internal/audit$
            - pkg: saaf.app/server/internal/auth$
            - pkg: saaf.app/server/internal/citation$
            - pkg: saaf.app/server/internal/idempotency$
            - pkg: saaf.app/server/internal/live$
            - pkg: saaf.app/server/internal/media$
            - pkg: saaf.app/server/internal/notification$
            - pkg: saaf.app/server/internal/problem$
            - pkg: saaf.app/server/internal/reference$
            - pkg: saaf.app/server/internal/reportfilter$
            - pkg: saaf.app/server/internal/translation$
            - pkg: saaf.app/server/internal/validation$
            - pkg: saaf.app/server/internal/zone$
        # Values need no external system.
        adapters:
          files:
            - '**/internal/{apperror,clock,config,contact,geo}/*.go'
            - '!$test'
          deny:
            - pkg: saaf.app/server/internal/dashboard$
            - pkg: saaf.app/server/internal/database$
            - pkg: saaf.app/server/internal/datafile$
            - pkg: saaf.app/server/internal/jobs$
            - pkg: saaf.app/server/internal/mail$
            - pkg: saaf.app/server/internal/s3store$
            - pkg: saaf.app/server/internal/sms$
            - pkg: saaf.app/server/internal/telemetry$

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
