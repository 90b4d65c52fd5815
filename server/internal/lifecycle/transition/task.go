package transition

import (
	"slices"

	"saaf.app/server/api"
)

// taskRules lists a worker's actions. A task is also cancelled by reassign, reject and merge, and
// made open again by release.
var taskRules = []struct {
	action api.TaskAction
	from   []api.TaskStatus
	to     api.TaskStatus
}{
	{api.TaskActionAccept, []api.TaskStatus{api.TaskStatusOpen}, api.TaskStatusAccepted},
	{api.TaskActionStart, []api.TaskStatus{api.TaskStatusAccepted}, api.TaskStatusStarted},
	{api.TaskActionComplete, []api.TaskStatus{api.TaskStatusStarted}, api.TaskStatusDone},
	{api.TaskActionBlock, []api.TaskStatus{api.TaskStatusAccepted, api.TaskStatusStarted}, api.TaskStatusBlocked},
}

// GetNextTaskStatus returns the status after action, or a conflict that names the current status.
func GetNextTaskStatus(status api.TaskStatus, action api.TaskAction) (api.TaskStatus, error) {
	for _, rule := range taskRules {
		if rule.action == action && slices.Contains(rule.from, status) {
			return rule.to, nil
		}
	}
	return "", NewInvalidTransitionError(action, status)
}

// ListTaskActions returns the actions that are legal for the task's worker. It is never nil.
func ListTaskActions(status api.TaskStatus) []api.TaskAction {
	actions := []api.TaskAction{}
	for _, rule := range taskRules {
		if slices.Contains(rule.from, status) {
			actions = append(actions, rule.action)
		}
	}
	return actions
}
