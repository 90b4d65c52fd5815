package account_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func buildRegistration(destination string, role api.Role, zoneIDs ...uuid.UUID) api.UserRegistration {
	return api.UserRegistration{Destination: destination, DisplayName: "Ravi Kumar", Role: role, ZoneIds: append([]uuid.UUID{}, zoneIDs...)}
}

func updateAccess(admin, user *apitest.Client, role api.Role, isSuspended bool) *apitest.Response {
	return admin.Put("/users/"+user.ID.String(), api.UserUpdate{Role: role, ZoneIds: []uuid.UUID{}, IsSuspended: isSuspended})
}

func TestRegisteredStaffSignInWithTheirRoleAndZones(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	zoneID := server.CreateZone().ID
	server.CreateUser(api.RoleAdmin).Post("/users", buildRegistration("98765 43210", api.RoleWorker, zoneID)).RequireSuccess()

	actual := server.SignInWithCode(phone).User

	assert.Equal(t, api.RoleWorker, actual.Role)
	assert.Equal(t, []uuid.UUID{zoneID}, actual.ZoneIds)
}

func TestRegisteringAnExistingDestinationNamesTheField(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateUser(api.RoleAdmin)

	admin.Post("/users", buildRegistration(admin.Email, api.RoleWorker)).RequireFieldError("destination", api.FieldErrorCodeDuplicate)
}

func TestRegistrationWithAnUnknownZoneCreatesNoAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.CreateUser(api.RoleAdmin).Post("/users", buildRegistration(phone, api.RoleWorker, uuid.New()))

	response.RequireFieldError("zoneIds", api.FieldErrorCodeInvalid)
	assert.Equal(t, 1, apitest.QueryValue[int](server, `SELECT count(*) FROM users`))
}

func TestDemotionAppliesToAnExistingToken(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	client := ward.NewAnonymousClient().WithToken(ward.Supervisor.IssueToken())

	updateAccess(ward.CreateUser(api.RoleAdmin), ward.Supervisor, api.RoleCitizen, false).RequireSuccess()

	client.Get("/reports").RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestSuspensionRevokesTokensAndSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	citizen := server.CreateUser(api.RoleCitizen)

	updateAccess(server.CreateUser(api.RoleAdmin), citizen, api.RoleCitizen, true).RequireSuccess()

	citizen.Get("/me").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	server.VerifyCode(citizen.Email, server.ObtainCode(citizen.Email)).RequireProblem(http.StatusForbidden, api.ErrorCodeAccountSuspended)
}

func TestSuspensionReleasesAWorkersTasks(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	report := ward.CreateAssignedReport()

	updateAccess(ward.CreateUser(api.RoleAdmin), ward.Worker, api.RoleWorker, true).RequireSuccess()

	assert.Equal(t, api.TaskStatusOpen, ward.Supervisor.GetReport(report.ID).Task.Status)
}

func TestLastAdminCannotBeRemoved(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateUser(api.RoleAdmin)

	updateAccess(admin, admin, api.RoleSupervisor, false).RequireProblem(http.StatusConflict, api.ErrorCodeLastAdmin)
	updateAccess(admin, admin, api.RoleAdmin, true).RequireProblem(http.StatusConflict, api.ErrorCodeLastAdmin)
	admin.Post("/me/deletion", nil).RequireProblem(http.StatusConflict, api.ErrorCodeLastAdmin)
}

func TestConcurrentResignationsLeaveOneAdmin(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admins := []*apitest.Client{server.CreateUser(api.RoleAdmin), server.CreateUser(api.RoleAdmin), server.CreateUser(api.RoleAdmin)}

	actual := apitest.SendConcurrently(len(admins), func(index int) *apitest.Response {
		return updateAccess(admins[index], admins[index], api.RoleCitizen, false)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 2, http.StatusConflict: 1}, actual)
}

func TestRoleChangeIsAudited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin, citizen := server.CreateUser(api.RoleAdmin), server.CreateUser(api.RoleCitizen)

	updateAccess(admin, citizen, api.RoleWorker, false).RequireSuccess()

	actual := apitest.Decode[api.AuditEntryPage](admin.Get("/audit-log?action=role_changed")).Items
	require.Len(t, actual, 1)
	assert.Equal(t, &admin.ID, actual[0].ActorID)
	assert.Equal(t, &citizen.ID, actual[0].TargetID)
	assert.Equal(t, map[string]any{"from": "citizen", "to": "worker"}, actual[0].Details)
}

func TestEnsureAdminPromotesAnExistingAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	citizen := server.CreateUser(api.RoleCitizen)

	_, err := server.Accounts.EnsureAdmin(t.Context(), citizen.Email, "")

	require.NoError(t, err)
	assert.Equal(t, api.RoleAdmin, apitest.Decode[api.User](citizen.Get("/me")).Role)
}
