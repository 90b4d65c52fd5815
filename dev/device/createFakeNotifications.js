/** Creates a `NotificationService` that records notifications in `state`. */
export function createFakeNotifications(state) {
  function removeShown(id) {
    const {shownNotifications} = state.get();
    state.update({
      shownNotifications: shownNotifications.filter(shown => shown.id !== id),
    });
  }

  async function show(notification) {
    if (state.get().permissions.notifications === 'granted') {
      removeShown(notification.id);
      state.append('shownNotifications', notification);
    }
  }

  function keepScheduledAfter(notifications, timeMs) {
    state.update({
      scheduledNotifications: notifications.filter(
        ({fireAtMs}) => fireAtMs > timeMs,
      ),
    });
  }

  return {
    service: {
      show,
      replaceSchedule: async notifications =>
        keepScheduledAfter(notifications, Date.now()),
      cancelAll: async () =>
        state.update({shownNotifications: [], scheduledNotifications: []}),
    },
    removeShown,
    fireDueNotifications(nowMs = Date.now()) {
      const scheduled = state.get().scheduledNotifications;
      const due = scheduled.filter(({fireAtMs}) => fireAtMs <= nowMs);
      if (due.length > 0) {
        keepScheduledAfter(scheduled, nowMs);
        due.forEach(show);
      }
    },
  };
}
