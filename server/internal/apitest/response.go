package apitest

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[T any](response *Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireSuccess requires a 2xx status. The contract check has verified which one.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "response body: %s", r.Body)
}

// RequireProblem requires the status and error code, and returns the problem document.
func (r *Response) RequireProblem(expectedStatus int, expectedCode api.ErrorCode) api.Problem {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
	var problem api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &problem))
	require.Equal(r.t, expectedCode, problem.Code, "response body: %s", r.Body)
	return problem
}

// RequireFieldError requires a validation failure that names the field with the code.
func (r *Response) RequireFieldError(expectedField string, expectedCode api.FieldErrorCode) {
	r.t.Helper()
	problem := r.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
	require.NotNil(r.t, problem.Errors, "response body: %s", r.Body)
	codeByField := map[string]api.FieldErrorCode{}
	for _, fieldError := range *problem.Errors {
		codeByField[fieldError.Field] = fieldError.Code
	}
	require.Equal(r.t, expectedCode, codeByField[expectedField], "response body: %s", r.Body)
}

// SendConcurrently starts requestCount requests at once, and counts their responses by status.
func SendConcurrently(requestCount int, send func(index int) *Response) map[int]int {
	statuses := make([]int, requestCount)
	start := make(chan struct{})
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() {
			<-start
			statuses[index] = send(index).Status
		})
	}
	close(start)
	requests.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

func (r *Response) checkContract(request *http.Request) {
	r.t.Helper()
	router, err := loadContractRouter()
	require.NoError(r.t, err)
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		return // Pages and feeds are outside the contract.
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options:                &openapi3filter.Options{ExcludeResponseBody: !strings.Contains(r.Header.Get("Content-Type"), "json")},
	}
	assert.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body)),
		"%s %s contradicts the contract", request.Method, request.URL.Path)
}
