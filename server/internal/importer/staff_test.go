package importer_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
)

const (
	staffSummary = `concat_ws(' ', display_name, role, phone, email, zones.name)`
	staffTables  = `users JOIN user_zones ON user_id = users.id JOIN zones ON zones.id = zone_id`
)

func TestStaffRowRegistersAnAccountInEachZone(t *testing.T) {
	f := newFixture(t)

	f.commitFile(api.ImportKindStaff, "a.csv",
		"Name,Mobile,E-mail,Designation,Wards\nMeera,9876543210.0,M@Example.org,Health Inspector,\"ward a, Ward B\"")

	require.Equal(t, []string{
		"Meera supervisor +919876543210 m@example.org Ward A", "Meera supervisor +919876543210 m@example.org Ward B",
	}, f.listRows(staffSummary, staffTables))
}

func TestStaffRowPromotesAnExistingCitizen(t *testing.T) {
	f := newFixture(t)
	citizen := f.CreateUser(api.RoleCitizen)

	f.commitFile(api.ImportKindStaff, "a.csv", "name,email,zone\nRavi,"+citizen.Email+",Ward A")

	require.Equal(t, []string{"Ravi worker " + citizen.Email + " Ward A"}, f.listRows(staffSummary, staffTables))
}

func TestPreviewNamesEachStaffProblem(t *testing.T) {
	f := newFixture(t)
	content := `name,phone,email,role,zone
Valid,9876543210,,worker,Ward A
Repeated,+91 98765 43210,,worker,Ward A
No contact,,,worker,Ward A
Short,98765,,worker,Ward A
Admin role,9876543211,,admin,Ward A
Unknown zone,9876543212,,worker,Ward Z
Stored admin,,` + f.admin.Email + `,worker,Ward A`

	actual := f.previewIssues(api.ImportKindStaff, "a.csv", content)

	require.Equal(t, []string{
		"3 duplicate_row", "4 missing_value", "5 invalid_value", "6 invalid_value", "7 unknown_reference", "8 protected_account",
	}, actual)
}
