package httpapi

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/idempotency"
	"saaf.app/server/internal/problem"
	"saaf.app/server/internal/validation"
)

// operation is what the contract declares about one method and path.
type operation struct {
	route        *routers.Route
	isPublic     bool
	roles        []api.Role
	isIdempotent bool
	limits       requestLimits
}

// loadOperations returns the operations by "METHOD /path/{pattern}".
var loadOperations = sync.OnceValues(func() (map[string]operation, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	operations := map[string]operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, declared := range pathItem.Operations() {
			parsed := parseOperation(declared)
			if parsed.isPublic == (len(parsed.roles) > 0) {
				return nil, fmt.Errorf("operation %s needs either x-roles or an empty security list", declared.OperationID)
			}
			parsed.route = &routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: declared}
			operations[method+" "+path] = parsed
		}
	}
	return operations, nil
})

func parseOperation(declared *openapi3.Operation) operation {
	parsed := operation{isPublic: declared.Security != nil && len(*declared.Security) == 0, limits: defaultLimits}
	parsed.isIdempotent = !parsed.isPublic &&
		declared.Parameters.GetByInAndName(openapi3.ParameterInHeader, idempotency.Header) != nil
	roles, _ := declared.Extensions["x-roles"].([]any)
	for _, role := range roles {
		parsed.roles = append(parsed.roles, api.Role(fmt.Sprint(role)))
	}
	if declared.RequestBody != nil && declared.RequestBody.Value.Content["multipart/form-data"] != nil {
		parsed.limits = uploadLimits
	}
	if byteCount, ok := declared.Extensions["x-max-body-bytes"].(float64); ok {
		parsed.limits.maxBodyBytes = int64(byteCount)
	}
	if seconds, ok := declared.Extensions["x-timeout-seconds"].(float64); ok {
		parsed.limits.timeout = time.Duration(seconds) * time.Second
	}
	return parsed
}

// contractEnforcer applies the matched operation's limits, roles, schemas and idempotency key.
type contractEnforcer struct {
	operations map[string]operation
	sessions   *auth.Sessions
	responses  *idempotency.Store
}

func (e *contractEnforcer) enforce(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		method := request.Method
		if method == http.MethodHead {
			method = http.MethodGet
		}
		matched := e.operations[method+" "+chi.RouteContext(request.Context()).RoutePattern()]
		matched.limits.enforce(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			if err := e.serveOperation(writer, request, matched, next); err != nil {
				problem.Write(writer, request, err)
			}
		})).ServeHTTP(writer, request)
	})
}

func (e *contractEnforcer) serveOperation(writer http.ResponseWriter, request *http.Request, matched operation, next http.Handler) error {
	if !matched.isPublic {
		caller, err := e.authorizeCaller(request, matched)
		if err != nil {
			return err
		}
		request = request.WithContext(auth.WithCaller(request.Context(), caller))
	}
	if err := validation.ValidateRequest(request, matched.route, getPathParams(request)); err != nil {
		return err
	}
	if matched.isIdempotent && request.Header.Get(idempotency.Header) != "" {
		return e.responses.Serve(writer, request, next)
	}
	next.ServeHTTP(writer, request)
	return nil
}

func (e *contractEnforcer) authorizeCaller(request *http.Request, matched operation) (auth.Caller, error) {
	scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		token = ""
	}
	session, err := e.sessions.Authenticate(request.Context(), token)
	if err != nil {
		return auth.Caller{}, err
	}
	if !slices.Contains(matched.roles, session.Caller.Role) {
		return auth.Caller{}, apperror.Forbidden("role %s may not call %s", session.Caller.Role, matched.route.Operation.OperationID)
	}
	return session.Caller, nil
}

func getPathParams(request *http.Request) map[string]string {
	params := chi.RouteContext(request.Context()).URLParams
	values := make(map[string]string, len(params.Keys))
	for index, name := range params.Keys {
		values[name] = params.Values[index]
	}
	return values
}
