// Package transition holds the tables of legal report and task transitions. It imports no feature,
// so that the code that changes a status and the code that lists available actions share it.
package transition

import (
	"cmp"
	"slices"
	"time"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
)

const (
	// ReopenPeriod is how long after resolution the author may reopen or confirm a report.
	ReopenPeriod   = 7 * 24 * time.Hour
	maxReopenCount = 3
)

// Actor is a set of relations to a report.
type Actor int

// The relations to a report.
const (
	Author Actor = 1 << iota
	Supervisor
	Worker
	System
)

// ReportState is the part of a report that decides which actions are legal.
type ReportState struct {
	Status      api.ReportStatus
	ResolvedAt  *time.Time
	ReopenCount int
	IsConfirmed bool
	NeedsReview bool
	// IsMerged is true for a duplicate, which supervisors change only through its primary report.
	IsMerged bool
}

type reportRule struct {
	action api.ReportAction
	actor  Actor
	from   []api.ReportStatus
	// to is empty if the action keeps the status.
	to    api.ReportStatus
	guard func(state ReportState, now time.Time) error
}

const (
	submitted  = api.ReportStatusSubmitted
	assigned   = api.ReportStatusAssigned
	inProgress = api.ReportStatusInProgress
	resolved   = api.ReportStatusResolved
	rejected   = api.ReportStatusRejected
	withdrawn  = api.ReportStatusWithdrawn
)

type statuses = []api.ReportStatus

var unresolved = statuses{submitted, assigned, inProgress}

var reportRules = []reportRule{
	{api.ReportActionAssign, Supervisor, statuses{submitted}, assigned, nil},
	{api.ReportActionReassign, Supervisor, statuses{assigned, inProgress}, assigned, nil},
	{api.ReportActionStart, Worker, statuses{assigned}, inProgress, nil},
	{api.ReportActionComplete, Worker, statuses{inProgress}, resolved, nil},
	{api.ReportActionBlock, Worker, statuses{assigned, inProgress}, assigned, nil},
	{api.ReportActionRelease, System, statuses{assigned, inProgress}, assigned, nil},
	{api.ReportActionReject, Supervisor, statuses{submitted, assigned}, rejected, nil},
	{api.ReportActionWithdraw, Author, statuses{submitted}, withdrawn, nil},
	{api.ReportActionReopen, Author, statuses{resolved}, submitted, checkReopen},
	{api.ReportActionConfirm, Author, statuses{resolved}, "", checkConfirm},
	{api.ReportActionMovePin, Supervisor, unresolved, "", nil},
	{api.ReportActionMerge, Supervisor, unresolved, "", nil},
	{api.ReportActionClearReview, Supervisor, statuses{resolved}, "", checkClearReview},
}

// GetNextReportStatus returns the status after action, or a conflict that names the current status.
func GetNextReportStatus(state ReportState, action api.ReportAction, now time.Time) (api.ReportStatus, error) {
	index := slices.IndexFunc(reportRules, func(rule reportRule) bool { return rule.action == action })
	if index < 0 || !reportRules[index].appliesTo(state) {
		return "", NewInvalidTransitionError(action, state.Status)
	}
	rule := reportRules[index]
	if rule.guard != nil {
		if err := rule.guard(state, now); err != nil {
			return "", err
		}
	}
	return cmp.Or(rule.to, state.Status), nil
}

// ListReportActions returns the actions that are legal for any relation in actor. It is never nil.
func ListReportActions(state ReportState, actor Actor, now time.Time) []api.ReportAction {
	actions := []api.ReportAction{}
	for _, rule := range reportRules {
		if rule.actor&actor != 0 && rule.appliesTo(state) && (rule.guard == nil || rule.guard(state, now) == nil) {
			actions = append(actions, rule.action)
		}
	}
	return actions
}

// IsUnresolved reports whether a report with the status still needs work.
func IsUnresolved(status api.ReportStatus) bool {
	return slices.Contains(unresolved, status)
}

// NewInvalidTransitionError returns the conflict for an action that the status does not allow.
func NewInvalidTransitionError[Action, Status ~string](action Action, status Status) error {
	return apperror.New(apperror.KindConflict, api.ErrorCodeInvalidTransition,
		"%s is not available; the status is %s", action, status).WithParam("status", status)
}

func (r reportRule) appliesTo(state ReportState) bool {
	return slices.Contains(r.from, state.Status) && (r.actor == Author || !state.IsMerged)
}

func checkReopen(state ReportState, now time.Time) error {
	if state.ReopenCount >= maxReopenCount {
		return apperror.New(apperror.KindConflict, api.ErrorCodeReopenLimitReached,
			"the report has been reopened %d times, which is the limit", state.ReopenCount).
			WithParam("status", state.Status).WithParam("maxReopenCount", maxReopenCount)
	}
	return checkReopenPeriod(state, now)
}

func checkConfirm(state ReportState, now time.Time) error {
	if state.IsConfirmed {
		return NewInvalidTransitionError(api.ReportActionConfirm, state.Status)
	}
	return checkReopenPeriod(state, now)
}

func checkReopenPeriod(state ReportState, now time.Time) error {
	if state.ResolvedAt == nil || now.Sub(*state.ResolvedAt) > ReopenPeriod {
		return apperror.New(apperror.KindConflict, api.ErrorCodeReopenPeriodExpired,
			"the report was resolved more than %s ago", ReopenPeriod).WithParam("status", state.Status)
	}
	return nil
}

func checkClearReview(state ReportState, _ time.Time) error {
	if !state.NeedsReview {
		return NewInvalidTransitionError(api.ReportActionClearReview, state.Status)
	}
	return nil
}
