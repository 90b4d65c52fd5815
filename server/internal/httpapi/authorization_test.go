package httpapi_test

import (
	"fmt"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func findOwner(ward *apitest.Ward, rule accessRule) *apitest.Client {
	return map[api.Role]*apitest.Client{citizen: ward.Citizen, worker: ward.Worker, supervisor: ward.Supervisor}[rule.owner]
}

// createOutsiders returns the author of a report in another zone, that zone's staff, and staff with no zone.
func createOutsiders(ward *apitest.Ward) []*apitest.Client {
	otherZoneID, otherCenter := ward.CreateOtherZone()
	otherCitizen := ward.CreateUser(citizen)
	otherCitizen.SubmitReport(otherCenter)
	return []*apitest.Client{
		otherCitizen, ward.CreateUser(worker, otherZoneID), ward.CreateUser(supervisor, otherZoneID),
		ward.CreateUser(worker), ward.CreateUser(supervisor),
	}
}

func listOperationsInScope(t *testing.T, expected scope) []operation {
	t.Helper()
	return slices.DeleteFunc(listOperations(t), func(target operation) bool { return accessRules[target.OperationID].scope != expected })
}

// isDenied also recognizes the result of a bulk operation, which is 200 with a code per row.
func isDenied(response *apitest.Response) bool {
	return regexp.MustCompile(`"code":"(not_found|forbidden)"`).Match(response.Body)
}

func TestEveryOperationHasAnAccessRule(t *testing.T) {
	t.Parallel()
	var expected []string
	for _, target := range listOperations(t) {
		expected = append(expected, target.OperationID)
	}

	assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(accessRules)))
}

func TestEachOperationAdmitsExactlyItsRoles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, target := range listOperations(t) {
		for _, role := range public {
			client, expectedRefusal := server.NewAnonymousClient(), http.StatusUnauthorized
			if role != anonymous {
				client, expectedRefusal = server.CreateUser(role), http.StatusForbidden
			}

			actual := client.Send(target.method, fixture{}.buildPath(target), nil).Status

			if slices.Contains(accessRules[target.OperationID].roles, role) {
				assert.NotContains(t, []int{http.StatusUnauthorized, http.StatusForbidden, http.StatusInternalServerError},
					actual, "%s as %q", target.OperationID, role)
			} else {
				assert.Equal(t, expectedRefusal, actual, "%s as %q", target.OperationID, role)
			}
		}
	}
}

func TestOwnedRowsAreDeniedToOtherUsersAndZones(t *testing.T) {
	t.Parallel()
	ward := populateWard(apitest.NewWard(t))
	outsiders := createOutsiders(ward.Ward)
	for _, target := range listOperationsInScope(t, owned) {
		rule := accessRules[target.OperationID]
		for index, outsider := range outsiders {
			response := outsider.Send(target.method, ward.buildPath(target), ward.expand(rule.body))

			assert.True(t, isDenied(response), "%s by outsider %d: %s", target.OperationID, index, response.Body)
		}
	}
}

// This is the control of the test above: it shows that the outsiders sent requests that can succeed.
func TestOwnedRowsAreNotDeniedToTheirOwners(t *testing.T) {
	t.Parallel()
	ward := populateWard(apitest.NewWard(t))
	for _, target := range listOperationsInScope(t, owned) {
		rule := accessRules[target.OperationID]

		response := findOwner(ward.Ward, rule).Send(target.method, ward.buildPath(target), ward.expand(rule.body))

		assert.False(t, isDenied(response), "%s: %s", target.OperationID, response.Body)
	}
}

func TestFilteredResultsChangeOnlyForTheOwnersOfNewData(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	outsiders, operations := createOutsiders(ward), listOperationsInScope(t, filtered)
	readResults := func() (ownerResults, outsiderResults map[string]string) {
		ownerResults, outsiderResults = map[string]string{}, map[string]string{}
		for _, target := range operations {
			ownerResults[target.path] = string(findOwner(ward, accessRules[target.OperationID]).Get(target.path).Body)
			for index, outsider := range outsiders {
				for _, url := range []string{target.path, target.path + "?zoneId=" + ward.ZoneID.String()} {
					outsiderResults[fmt.Sprint(url, " by outsider ", index)] = string(outsider.Get(url).Body)
				}
			}
		}
		return ownerResults, outsiderResults
	}
	ownerResultsBefore, expected := readResults()

	populateWard(ward)

	ownerResultsAfter, actual := readResults()
	assert.Equal(t, expected, actual)
	for path, result := range ownerResultsAfter {
		assert.NotEqual(t, ownerResultsBefore[path], result, path)
	}
}
