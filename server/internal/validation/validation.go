// Package validation checks requests against the contract and names each invalid field.
package validation

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"maps"
	"mime"
	"net/http"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
)

const (
	jsonMediaType = "application/json"
	// bodyField is the field name of an error that concerns the whole body.
	bodyField = "body"
)

// schemaOptions checks formats with the parsers that later bind the values.
var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.MultiErrors(),
	openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
	openapi3.WithStringFormatValidator("date", newTimeValidator(time.DateOnly)),
	openapi3.WithStringFormatValidator("date-time", newTimeValidator(time.RFC3339)),
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		_, err := time.Parse(layout, text)
		return err
	})
}

// ValidateRequest checks the parameters, the content type and a JSON body. It leaves any other
// body unread, so that the handler can stream it.
func ValidateRequest(request *http.Request, route *routers.Route, pathParams map[string]string) error {
	var failures failureList
	validateParameters(request, route, pathParams, &failures)
	if route.Operation.RequestBody != nil {
		if err := validateBody(request, route.Operation.RequestBody.Value, &failures); err != nil {
			return err
		}
	}
	return failures.toError()
}

func validateParameters(request *http.Request, route *routers.Route, pathParams map[string]string, failures *failureList) {
	// A form submits an unset filter as an empty value.
	query := request.URL.Query()
	maps.DeleteFunc(query, func(_ string, values []string) bool { return slices.Equal(values, []string{""}) })
	request.URL.RawQuery = query.Encode()

	input := &openapi3filter.RequestValidationInput{
		Request: request, PathParams: pathParams, QueryParams: query, Route: route,
		Options: &openapi3filter.Options{SkipSettingDefaults: true, SchemaValidationOptions: schemaOptions},
	}
	for _, reference := range slices.Concat(route.PathItem.Parameters, route.Operation.Parameters) {
		name := reference.Value.Name
		values := slices.Concat(query[name], request.Header.Values(name), []string{pathParams[name]})
		if !isStorableText(strings.Join(values, " ")) {
			failures.add(name, api.FieldErrorCodeInvalid, nil, "must be UTF-8 without NUL characters")
		} else if err := openapi3filter.ValidateParameter(request.Context(), input, reference.Value); err != nil {
			failures.addParameterError(name, err)
		}
	}
}

func validateBody(request *http.Request, body *openapi3.RequestBody, failures *failureList) error {
	if request.ContentLength == 0 {
		if body.Required {
			failures.add(bodyField, api.FieldErrorCodeRequired, nil, "is required")
		}
		return nil
	}
	mediaType, _, _ := mime.ParseMediaType(request.Header.Get("Content-Type"))
	content := body.Content[mediaType]
	if content == nil {
		return apperror.New(apperror.KindUnsupportedMedia, api.ErrorCodeUnsupportedMediaType,
			"Content-Type must be %s", strings.Join(slices.Sorted(maps.Keys(body.Content)), " or "))
	}
	if mediaType != jsonMediaType {
		return nil
	}

	document, err := io.ReadAll(request.Body)
	if err != nil {
		return err
	}
	var value any
	if err := json.Unmarshal(document, &value); err != nil {
		return apperror.InvalidField(bodyField, api.FieldErrorCodeInvalid, "body is not valid JSON: %v", err)
	}
	sanitizeValue(value, content.Schema.Value, nil, failures)
	if err := content.Schema.Value.VisitJSON(value, schemaOptions...); err != nil {
		failures.addSchemaError("", err)
	}
	// The handler decodes exactly the value that was validated, without repeated or unknown keys.
	document, err = json.Marshal(value)
	request.Body = io.NopCloser(bytes.NewReader(document))
	return err
}

// sanitizeValue reports text that PostgreSQL cannot store, and removes properties that the schema
// does not declare: encoding/json ignores case, so "STARS" would bypass the limits of "stars".
// schema is nil inside a free-form value.
func sanitizeValue(value any, schema *openapi3.Schema, path []any, failures *failureList) {
	switch value := value.(type) {
	case string:
		if !isStorableText(value) {
			failures.add(joinPath(path), api.FieldErrorCodeInvalid, nil, "must not contain NUL characters")
		}
	case []any:
		var itemSchema *openapi3.Schema
		if schema != nil && schema.Items != nil {
			itemSchema = schema.Items.Value
		}
		for index, item := range value {
			sanitizeValue(item, itemSchema, append(path, index), failures)
		}
	case map[string]any:
		for name, property := range value {
			propertySchema, isDeclared := findPropertySchema(schema, name)
			if isDeclared && isStorableText(name) {
				sanitizeValue(property, propertySchema, append(path, name), failures)
			} else {
				delete(value, name)
			}
		}
	}
}

func findPropertySchema(schema *openapi3.Schema, name string) (propertySchema *openapi3.Schema, isDeclared bool) {
	if schema == nil || len(schema.Properties) == 0 {
		return nil, true
	}
	if reference := schema.Properties[name]; reference != nil {
		return reference.Value, true
	}
	return nil, false
}

func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

// DescribeBindingError converts an error of the generated parameter and body binding.
func DescribeBindingError(err error) error {
	field := bodyField
	if invalid, ok := errors.AsType[*api.InvalidParamFormatError](err); ok {
		field = invalid.ParamName
	} else if repeated, ok := errors.AsType[*api.TooManyValuesForParamError](err); ok {
		field = repeated.ParamName
	} else if mismatch, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && mismatch.Field != "" {
		field = mismatch.Field
	}
	return apperror.InvalidField(field, api.FieldErrorCodeInvalid, "%s has the wrong type or format", field)
}
