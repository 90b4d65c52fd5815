package httpapi_test

import (
	"saaf.app/server/api"
)

const (
	anonymous  = api.Role("")
	citizen    = api.RoleCitizen
	worker     = api.RoleWorker
	supervisor = api.RoleSupervisor
	admin      = api.RoleAdmin
)

var (
	public      = []api.Role{anonymous, citizen, worker, supervisor, admin}
	signedIn    = []api.Role{citizen, worker, supervisor, admin}
	workerOnly  = []api.Role{worker}
	supervisory = []api.Role{supervisor, admin}
	adminOnly   = []api.Role{admin}
)

// scope is the data that an operation reaches, within the roles that may call it.
type scope int

const (
	// cityWide data is the same for every caller.
	cityWide scope = iota + 1
	// A personal operation acts as the caller, and takes no id of another user's data.
	personal
	// An owned operation names a row that belongs to one user or zone.
	owned
	// A filtered operation lists or counts only the caller's own rows or zones.
	filtered
)

type accessRule struct {
	roles []api.Role
	scope scope
	// owner is the user of the ward to whom owned or filtered data is visible.
	owner api.Role
	// body is a valid request body of an owned operation, with the placeholders of fixture.expand.
	body string
}

// accessRules states the intended access to every operation, independently of the contract's x-roles.
var accessRules = map[string]accessRule{
	"requestOtp":      {roles: public, scope: cityWide},
	"verifyOtp":       {roles: public, scope: cityWide},
	"listCitations":   {roles: public, scope: cityWide},
	"getConfig":       {roles: public, scope: cityWide},
	"getHealth":       {roles: public, scope: cityWide},
	"listHelpCenters": {roles: public, scope: cityWide},
	"downloadMedia":   {roles: public, scope: cityWide},
	"getReadiness":    {roles: public, scope: cityWide},

	"createAlert":           {roles: signedIn, scope: personal},
	"getAlert":              {roles: signedIn, scope: owned, owner: citizen},
	"listAreas":             {roles: signedIn, scope: cityWide},
	"getArea":               {roles: signedIn, scope: cityWide},
	"flagComment":           {roles: signedIn, scope: personal},
	"listFacilities":        {roles: signedIn, scope: cityWide},
	"getFacilityMap":        {roles: signedIn, scope: cityWide},
	"getFacility":           {roles: signedIn, scope: cityWide},
	"rateFacility":          {roles: signedIn, scope: personal},
	"reverseGeocode":        {roles: signedIn, scope: cityWide},
	"getMe":                 {roles: signedIn, scope: personal},
	"updateMe":              {roles: signedIn, scope: personal},
	"requestDeletion":       {roles: signedIn, scope: personal},
	"uploadMedia":           {roles: signedIn, scope: personal},
	"listNotifications":     {roles: signedIn, scope: filtered, owner: citizen},
	"getNotificationFeed":   {roles: signedIn, scope: filtered, owner: citizen},
	"markNotificationsRead": {roles: signedIn, scope: personal},
	"createReport":          {roles: signedIn, scope: personal},
	"listMyReports":         {roles: signedIn, scope: filtered, owner: citizen},
	"listNearbyReports":     {roles: signedIn, scope: cityWide},
	"getReport":             {roles: signedIn, scope: owned, owner: citizen},
	"confirmReport":         {roles: signedIn, scope: owned, owner: citizen},
	"followReport":          {roles: signedIn, scope: personal},
	"unfollowReport":        {roles: signedIn, scope: personal},
	"reopenReport":          {roles: signedIn, scope: owned, owner: citizen, body: `{}`},
	"withdrawReport":        {roles: signedIn, scope: owned, owner: citizen},
	"getSchedule":           {roles: signedIn, scope: cityWide},
	"listZones":             {roles: signedIn, scope: cityWide},
	"listZoneOutlines":      {roles: signedIn, scope: cityWide},

	"listMyShifts": {roles: workerOnly, scope: filtered, owner: worker},
	"endShift":     {roles: workerOnly, scope: personal},
	"startShift":   {roles: workerOnly, scope: personal},
	"listTasks":    {roles: workerOnly, scope: filtered, owner: worker},
	"getTask":      {roles: workerOnly, scope: owned, owner: worker},
	"acceptTask":   {roles: workerOnly, scope: owned, owner: worker, body: `{}`},
	"blockTask":    {roles: workerOnly, scope: owned, owner: worker, body: `{"reason": "unsafe"}`},
	"completeTask": {roles: workerOnly, scope: owned, owner: worker, body: `{"afterPhotoUrl": "{photo}"}`},
	"startTask":    {roles: workerOnly, scope: owned, owner: worker, body: `{"beforePhotoUrl": "{photo}", "lat": 12.97, "lon": 77.59}`},

	"listAlerts":            {roles: supervisory, scope: filtered, owner: supervisor},
	"acknowledgeAlert":      {roles: supervisory, scope: owned, owner: supervisor},
	"recordPdfExport":       {roles: supervisory, scope: personal},
	"exportReportsCsv":      {roles: supervisory, scope: filtered, owner: supervisor},
	"listFacilityRecords":   {roles: supervisory, scope: filtered, owner: supervisor},
	"createCleaningReport":  {roles: supervisory, scope: owned, owner: supervisor},
	"getHeatmap":            {roles: supervisory, scope: filtered, owner: supervisor},
	"getAttendanceMetrics":  {roles: supervisory, scope: filtered, owner: supervisor},
	"getFacilityMetrics":    {roles: supervisory, scope: filtered, owner: supervisor},
	"getReportMetrics":      {roles: supervisory, scope: filtered, owner: supervisor},
	"getWorkerMetrics":      {roles: supervisory, scope: filtered, owner: supervisor},
	"listReports":           {roles: supervisory, scope: filtered, owner: supervisor},
	"assignReports":         {roles: supervisory, scope: owned, owner: supervisor, body: `{"reportIds": ["{reports}"]}`},
	"rejectReports":         {roles: supervisory, scope: owned, owner: supervisor, body: `{"reportIds": ["{reports}"], "reason": "Private land"}`},
	"getQueueCounts":        {roles: supervisory, scope: filtered, owner: supervisor},
	"assignReport":          {roles: supervisory, scope: owned, owner: supervisor, body: `{}`},
	"clearReportReview":     {roles: supervisory, scope: owned, owner: supervisor},
	"listDuplicateReports":  {roles: supervisory, scope: owned, owner: supervisor},
	"mergeReports":          {roles: supervisory, scope: owned, owner: supervisor, body: `{"duplicateIds": ["{duplicate}"]}`},
	"moveReportPin":         {roles: supervisory, scope: owned, owner: supervisor, body: `{"lat": 12.97, "lon": 77.59}`},
	"rejectReport":          {roles: supervisory, scope: owned, owner: supervisor, body: `{"reason": "Private land"}`},
	"listAssignableWorkers": {roles: supervisory, scope: owned, owner: supervisor},
	"listWorkers":           {roles: supervisory, scope: filtered, owner: supervisor},
	"listWorkerShifts":      {roles: supervisory, scope: owned, owner: supervisor},
	"getZone":               {roles: supervisory, scope: owned, owner: supervisor},

	"listApiKeys":           {roles: adminOnly, scope: cityWide},
	"createApiKey":          {roles: adminOnly, scope: cityWide},
	"revokeApiKey":          {roles: adminOnly, scope: cityWide},
	"createArea":            {roles: adminOnly, scope: cityWide},
	"updateArea":            {roles: adminOnly, scope: cityWide},
	"deleteArea":            {roles: adminOnly, scope: cityWide},
	"listAuditEntries":      {roles: adminOnly, scope: cityWide},
	"createCitation":        {roles: adminOnly, scope: cityWide},
	"updateCitation":        {roles: adminOnly, scope: cityWide},
	"deleteCitation":        {roles: adminOnly, scope: cityWide},
	"listComments":          {roles: adminOnly, scope: cityWide},
	"setCommentVisibility":  {roles: adminOnly, scope: cityWide},
	"createFacility":        {roles: adminOnly, scope: cityWide},
	"updateFacility":        {roles: adminOnly, scope: cityWide},
	"deleteFacility":        {roles: adminOnly, scope: cityWide},
	"setFacilityStatus":     {roles: adminOnly, scope: cityWide},
	"createHelpCenter":      {roles: adminOnly, scope: cityWide},
	"updateHelpCenter":      {roles: adminOnly, scope: cityWide},
	"deleteHelpCenter":      {roles: adminOnly, scope: cityWide},
	"sendHelpCenterTestSms": {roles: adminOnly, scope: cityWide},
	"uploadImport":          {roles: adminOnly, scope: cityWide},
	"commitImport":          {roles: adminOnly, scope: cityWide},
	"previewImport":         {roles: adminOnly, scope: cityWide},
	"getImportProgress":     {roles: adminOnly, scope: cityWide},
	"listScheduleChanges":   {roles: adminOnly, scope: cityWide},
	"createScheduleChange":  {roles: adminOnly, scope: cityWide},
	"updateScheduleChange":  {roles: adminOnly, scope: cityWide},
	"deleteScheduleChange":  {roles: adminOnly, scope: cityWide},
	"getSetupChecklist":     {roles: adminOnly, scope: cityWide},
	"listCollectionSlots":   {roles: adminOnly, scope: cityWide},
	"createCollectionSlot":  {roles: adminOnly, scope: cityWide},
	"updateCollectionSlot":  {roles: adminOnly, scope: cityWide},
	"deleteCollectionSlot":  {roles: adminOnly, scope: cityWide},
	"listUsers":             {roles: adminOnly, scope: cityWide},
	"registerUser":          {roles: adminOnly, scope: cityWide},
	"getUser":               {roles: adminOnly, scope: cityWide},
	"updateUser":            {roles: adminOnly, scope: cityWide},
	"deleteUser":            {roles: adminOnly, scope: cityWide},
	"createZone":            {roles: adminOnly, scope: cityWide},
	"updateZone":            {roles: adminOnly, scope: cityWide},
	"deleteZone":            {roles: adminOnly, scope: cityWide},
}
