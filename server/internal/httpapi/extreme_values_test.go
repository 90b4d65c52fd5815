package httpapi_test

import (
	"crypto/rand"
	"encoding/base64"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"saaf.app/server/internal/apitest"
)

// extremeValues holds values that are of the wrong type, out of range, or valid but unusual.
var extremeValues = []any{
	nil, "", " ", "a\x00b", `%_\'"`, "NaN", "Infinity", uuid.Nil.String(), strings.Repeat("क", 3000),
	"0000-01-01", "9999-12-31", "2026-02-30", "0000-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00",
	-1, 0, 90, -180, 1 << 31, 1 << 62, 1e308, []any{}, []any{nil}, map[string]any{},
	encodeCursor(`null`), encodeCursor(`{}`), encodeCursor(`{"time":"0000-01-01T00:00:00Z"}`), encodeCursor(`1e308`),
}

func encodeCursor(document string) string {
	return base64.RawURLEncoding.EncodeToString([]byte(document))
}

// buildExample returns a plausible value for a parameter or property, so that a request with one
// extreme value is otherwise valid and reaches the database.
func (f fixture) buildExample(name string, schema *openapi3.Schema) any {
	exampleByName := map[string]any{
		"lat": 12.97, "minLat": 12.9, "maxLat": 13, "lon": 77.59, "minLon": 77.5, "maxLon": 77.6,
		"areaId": f.values["areas"], "reportIds": f.values["reports"], "duplicateIds": f.values["duplicate"],
		"zoneIds": f.values["zones"], "beforePhotoUrl": f.values["photo"], "afterPhotoUrl": f.values["photo"],
		"phone": "9876543210", "smsNumber": "9876543210", "destination": rand.Text() + "@example.org",
		"code": "000000", "startTime": "07:00", "polygon": apitest.BuildSquare(apitest.CityCenter, 5000),
		"description": "Garbage beside the bus stop",
	}
	switch {
	case schema.Type.Is("array"):
		return []any{f.buildExample(name, schema.Items.Value)}
	case exampleByName[name] != nil:
		return exampleByName[name]
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("object"):
		object := map[string]any{}
		for property, reference := range schema.Properties {
			if slices.Contains(schema.Required, property) || exampleByName[property] != nil {
				object[property] = f.buildExample(property, reference.Value)
			}
		}
		return object
	case schema.Type.Is("boolean"):
		return false
	case schema.Format == "date":
		return f.Clock.Now().Format(time.DateOnly)
	case schema.Type.Is("string"):
		return rand.Text()
	default:
		return 1
	}
}

func (f fixture) buildURL(target operation, overrides map[string]any) string {
	query := url.Values{}
	for _, reference := range target.Parameters {
		parameter := reference.Value
		if value, isOverridden := overrides[parameter.Name]; isOverridden {
			query.Set(parameter.Name, fmt.Sprint(value))
		} else if parameter.In == openapi3.ParameterInQuery && (parameter.Required || parameter.Name == "lat" || parameter.Name == "lon") {
			query.Set(parameter.Name, fmt.Sprint(f.buildExample(parameter.Name, parameter.Schema.Value)))
		}
	}
	return f.buildPath(target) + "?" + query.Encode()
}

// findClient returns a new user where it can, so that no limit per account hides a failure.
func (f fixture) findClient(target operation) *apitest.Client {
	rule := accessRules[target.OperationID]
	if rule.scope == owned || rule.scope == filtered {
		return findOwner(f.Ward, rule)
	}
	return f.CreateUser(rule.roles[len(rule.roles)-1], f.ZoneID)
}

func TestNoQueryValueCausesAServerError(t *testing.T) {
	t.Parallel()
	ward := populateWard(apitest.NewWard(t))
	for _, target := range listOperations(t) {
		client := ward.findClient(target)
		for _, reference := range target.Parameters {
			if reference.Value.In != openapi3.ParameterInQuery {
				continue
			}
			for _, value := range extremeValues {
				requestURL := ward.buildURL(target, map[string]any{reference.Value.Name: value})

				actual := client.Send(target.method, requestURL, nil).Status

				assert.Less(t, actual, http.StatusInternalServerError, "%s %.200s", target.method, requestURL)
			}
		}
	}
}

func TestNoBodyValueCausesAServerError(t *testing.T) {
	t.Parallel()
	ward := populateWard(apitest.NewWard(t))
	for _, target := range listOperations(t) {
		if target.RequestBody == nil || target.RequestBody.Value.Content["application/json"] == nil {
			continue
		}
		schema := target.RequestBody.Value.Content["application/json"].Schema.Value
		for _, property := range slices.Sorted(maps.Keys(schema.Properties)) {
			client := ward.findClient(target)
			for _, value := range extremeValues {
				body := ward.buildExample("", schema).(map[string]any)
				body[property] = value

				response := client.Send(target.method, ward.buildURL(target, nil), body)

				assert.Less(t, response.Status, http.StatusInternalServerError,
					"%s with %s = %.50s", target.OperationID, property, fmt.Sprint(value))
				if response.Status < http.StatusMultipleChoices {
					client = ward.findClient(target)
				}
			}
		}
	}
}
