package account_test

import (
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func TestProfileUpdateKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	citizen := apitest.NewServer(t).CreateUser(api.RoleCitizen)
	expected := apitest.Decode[api.User](citizen.Patch("/me", api.ProfileUpdate{Language: new(api.LanguageTa), ReminderHour: new(0)}))
	expected.HighContrast = true

	actual := apitest.Decode[api.User](citizen.Patch("/me", api.ProfileUpdate{HighContrast: new(true)}))

	assert.Equal(t, expected, actual)
	assert.Equal(t, api.LanguageTa, actual.Language)
}

func TestProfileUpdateCannotChangeTheRole(t *testing.T) {
	t.Parallel()
	citizen := apitest.NewServer(t).CreateUser(api.RoleCitizen)

	actual := apitest.Decode[api.User](citizen.Patch("/me", map[string]any{"role": "admin"}))

	assert.Equal(t, api.RoleCitizen, actual.Role)
}

func TestUnknownHomeAreaNamesTheField(t *testing.T) {
	t.Parallel()
	citizen := apitest.NewServer(t).CreateUser(api.RoleCitizen)

	citizen.Patch("/me", api.ProfileUpdate{HomeAreaID: new(uuid.New())}).RequireFieldError("homeAreaId", api.FieldErrorCodeInvalid)
}

func TestUserListPagesThroughEveryAccountOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateUser(api.RoleAdmin)
	var expected, actual []uuid.UUID
	for range 5 {
		expected = append(expected, server.CreateUser(api.RoleCitizen).ID)
	}

	for cursor := new(""); cursor != nil; {
		page := apitest.Decode[api.UserPage](admin.Get("/users?role=citizen&limit=2&cursor=" + *cursor))
		assert.Equal(t, 5, page.TotalCount)
		for _, user := range page.Items {
			actual = append(actual, user.ID)
		}
		cursor = page.NextCursor
	}

	assert.ElementsMatch(t, expected, actual)
}

func TestUserSearchMatchesNamesAndNumbersLiterally(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateUser(api.RoleAdmin)
	admin.Post("/users", buildRegistration(phone, api.RoleWorker)).RequireSuccess()

	for search, expectedCount := range map[string]int{"ravi k": 1, "098765 43210": 1, "6543": 1, "%": 0} {
		actual := apitest.Decode[api.UserPage](admin.Get("/users?role=worker&search=" + url.QueryEscape(search)))

		assert.Len(t, actual.Items, expectedCount, search)
	}
}
