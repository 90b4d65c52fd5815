package importer

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/contact"
	"saaf.app/server/internal/database"
)

var contactFields = []api.ImportField{api.ImportFieldPhone, api.ImportFieldEmail}

var staffKind = kind{
	fields:         []api.ImportField{api.ImportFieldName, api.ImportFieldPhone, api.ImportFieldEmail, api.ImportFieldRole, api.ImportFieldZone},
	requiredFields: []api.ImportField{api.ImportFieldName, api.ImportFieldZone},
	parseRow:       parseStaffMember,
	resolveRecords: resolveStaff,
	writeRecords:   writeStaff,
}

// parseRole has no keyword for admin: a file never grants that role.
var parseRole = newKeywordParser(
	newKeyword(api.RoleSupervisor, `supervisor|inspector|सुपरवाइज़?र|पर्यवेक्षक|निरीक्षक`),
	newKeyword(api.RoleWorker, `worker|sweeper|cleaner|karmachari|pourakarmika|कर्मचारी|कर्मी`),
)

func parseStaffMember(p rowParser) {
	p.parseText(api.ImportFieldName, getMaxLength("UserRegistration", "displayName"))
	p.parseValue(api.ImportFieldPhone, newContactParser(contact.NormalizePhone))
	p.parseValue(api.ImportFieldEmail, newContactParser(contact.NormalizeEmail))
	p.parseValue(api.ImportFieldRole, parseRole)
	p.values[api.ImportFieldZone] = p.getCell(api.ImportFieldZone)
	if p.getCell(api.ImportFieldEmail) == "" {
		p.requireCells(api.ImportFieldPhone)
	}
}

func resolveStaff(ctx context.Context, run *importRun, records []*record) error {
	zones, err := loadNameIndex(ctx, run.querier, `SELECT id, name FROM zones WHERE archived_at IS NULL`)
	if err != nil {
		return fmt.Errorf("list zone names: %w", err)
	}
	accountsByContact, err := loadAccounts(ctx, run.querier, records)
	if err != nil {
		return fmt.Errorf("list accounts: %w", err)
	}
	for _, current := range records {
		zoneNames := []string{current.values[api.ImportFieldZone]}
		if !zones.hasName(zoneNames[0]) {
			zoneNames = listSeparator.Split(zoneNames[0], -1)
		}
		for _, name := range zoneNames {
			zones.addParent(current, api.ImportFieldZone, name)
		}
		pairWithAccount(current, accountsByContact)
	}
	for _, field := range contactFields {
		for _, repetition := range listRepetitions(listValidRecords(records), func(r *record) string { return r.values[field] }) {
			repetition.skipRecord(api.ImportIssueCodeDuplicateRow, field, repetition.values[field])
		}
	}
	return nil
}

type storedAccount struct {
	Contact string
	ID      uuid.UUID
	Role    api.Role
	// IsActive is false for a suspended account and one that awaits deletion.
	IsActive bool
}

func loadAccounts(ctx context.Context, querier database.Querier, records []*record) (map[string]storedAccount, error) {
	var contacts []string
	for _, current := range records {
		contacts = append(contacts, current.values[api.ImportFieldPhone], current.values[api.ImportFieldEmail])
	}
	accounts, err := database.CollectRows(ctx, querier, pgx.RowToStructByPos[storedAccount], `
		SELECT phone, id, role, is_active FROM users WHERE phone = ANY ($1)
		UNION ALL
		SELECT email, id, role, is_active FROM users WHERE email = ANY ($1)`, contacts)
	accountsByContact := make(map[string]storedAccount, len(accounts))
	for _, account := range accounts {
		accountsByContact[account.Contact] = account
	}
	return accountsByContact, err
}

// pairWithAccount defaults the role to the stored one for staff, and otherwise to worker.
func pairWithAccount(current *record, accountsByContact map[string]storedAccount) {
	byPhone, hasPhone := accountsByContact[current.values[api.ImportFieldPhone]]
	byEmail, hasEmail := accountsByContact[current.values[api.ImportFieldEmail]]
	account := cmp.Or(byPhone, byEmail)
	switch {
	case hasPhone && hasEmail && byPhone.ID != byEmail.ID:
		current.skipRecord(api.ImportIssueCodeConflictingAccounts, "", "")
	case (hasPhone || hasEmail) && (account.Role == api.RoleAdmin || !account.IsActive):
		current.skipRecord(api.ImportIssueCodeProtectedAccount, "", account.Contact)
	}
	current.storedID = account.ID
	defaultRole := api.RoleWorker
	if account.Role == api.RoleSupervisor {
		defaultRole = account.Role
	}
	current.values[api.ImportFieldRole] = cmp.Or(current.values[api.ImportFieldRole], string(defaultRole))
}

// writeStaff goes through the account service, which audits each change of role or zones.
func writeStaff(ctx context.Context, run *importRun, records []*record) error {
	actorID := auth.GetCaller(ctx).ID
	for _, current := range records {
		phone, email := current.values[api.ImportFieldPhone], current.values[api.ImportFieldEmail]
		role := api.Role(current.values[api.ImportFieldRole])
		zoneIDs := slices.Compact(slices.SortedFunc(slices.Values(current.parentIDs), func(a, b uuid.UUID) int {
			return slices.Compare(a[:], b[:])
		}))
		var user api.User
		var err error
		if current.storedID == uuid.Nil {
			user, err = run.service.Accounts.RegisterUser(ctx, actorID, api.UserRegistration{
				Destination: cmp.Or(phone, email), DisplayName: current.getName(), Role: role, ZoneIds: zoneIDs,
			})
		} else {
			user, err = run.service.Accounts.UpdateUser(ctx, actorID, current.storedID, api.UserUpdate{
				DisplayName: current.getName(), Role: role, ZoneIds: zoneIDs,
			})
		}
		if err != nil {
			return fmt.Errorf("row %d: %w", current.rowNumber, err)
		}
		// Either contact then signs in to the same account. A stored contact is never replaced.
		_, err = run.querier.Exec(ctx, `
			UPDATE users SET phone = coalesce(phone, nullif($2, '')), email = coalesce(email, nullif($3, '')) WHERE id = $1`,
			user.ID, phone, email)
		if err != nil {
			return fmt.Errorf("row %d: %w", current.rowNumber, err)
		}
	}
	return nil
}
