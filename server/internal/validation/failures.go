package validation

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
)

const maxFailureCount = 20

type failure struct {
	field  string
	code   api.FieldErrorCode
	params map[string]any
	reason string
}

// failureList collects the first failure of each field.
type failureList []failure

func (l *failureList) add(field string, code api.FieldErrorCode, params map[string]any, reason string) {
	field = cmp.Or(field, bodyField)
	isReported := slices.ContainsFunc(*l, func(reported failure) bool { return reported.field == field })
	if !isReported && len(*l) < maxFailureCount {
		*l = append(*l, failure{field, code, params, reason})
	}
}

func (l *failureList) addParameterError(name string, err error) {
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		l.add(name, api.FieldErrorCodeRequired, nil, "is required")
		return
	}
	l.addSchemaError(name, err)
}

// addSchemaError reports under parameterName, or under the path in the body if that is empty.
func (l *failureList) addSchemaError(parameterName string, err error) {
	if causes, ok := errors.AsType[openapi3.MultiError](err); ok {
		for _, cause := range causes {
			l.addSchemaError(parameterName, cause)
		}
		return
	}
	violation, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		l.add(parameterName, api.FieldErrorCodeInvalid, nil, "has the wrong type or format")
		return
	}
	code, params := classifyViolation(violation)
	l.add(cmp.Or(parameterName, strings.Join(violation.JSONPointer(), ".")), code, params, violation.Reason)
}

func classifyViolation(violation *openapi3.SchemaError) (api.FieldErrorCode, map[string]any) {
	schema := violation.Schema
	switch violation.SchemaField {
	case "required":
		return api.FieldErrorCodeRequired, nil
	case "minLength":
		if violation.Value == "" {
			return api.FieldErrorCodeRequired, nil
		}
		return api.FieldErrorCodeTooShort, map[string]any{"min": schema.MinLength}
	case "minItems":
		return api.FieldErrorCodeTooShort, map[string]any{"min": schema.MinItems}
	case "maxLength":
		return api.FieldErrorCodeTooLong, map[string]any{"max": schema.MaxLength}
	case "maxItems":
		return api.FieldErrorCodeTooMany, map[string]any{"max": schema.MaxItems}
	case "minimum", "maximum":
		return api.FieldErrorCodeOutOfRange, map[string]any{"min": schema.Min, "max": schema.Max}
	case "uniqueItems":
		return api.FieldErrorCodeDuplicate, nil
	default:
		return api.FieldErrorCodeInvalid, nil
	}
}

func (l *failureList) toError() error {
	if len(*l) == 0 {
		return nil
	}
	descriptions := make([]string, len(*l))
	result := &apperror.Error{Kind: apperror.KindInvalid, Code: api.ErrorCodeValidationFailed}
	for index, reported := range *l {
		descriptions[index] = reported.field + ": " + reported.reason
		result = result.WithField(reported.field, reported.code, reported.params)
	}
	result.Detail = strings.Join(descriptions, "; ")
	return result
}

func joinPath(path []any) string {
	segments := make([]string, len(path))
	for index, segment := range path {
		segments[index] = fmt.Sprint(segment)
	}
	return strings.Join(segments, ".")
}
