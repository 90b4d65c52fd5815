import {Bell, ExternalLink, Inbox} from 'lucide-react';
import {useEffect, useState} from 'react';
import {inboxUrl} from '../addresses';
import {Card, EntryList} from './controls';
import {findCode, listMessages} from './inbox';

const pollIntervalMs = 1500;
const maxMessageCount = 20;

const timeFormat = new Intl.DateTimeFormat('en-IN', {
  dateStyle: 'medium',
  timeStyle: 'short',
});

function describeMessage({to, body}) {
  const code = findCode(body);
  return code ? {title: code, body: `Code for ${to}`} : {title: to, body};
}

/** The SMS and e-mail messages that the dev server sent. */
export function InboxCard() {
  const [messages, setMessages] = useState([]);
  useEffect(() => {
    const refreshMessages = () =>
      listMessages().then(setMessages, () => setMessages(null));
    refreshMessages();
    const timer = setInterval(refreshMessages, pollIntervalMs);
    return () => clearInterval(timer);
  }, []);

  return (
    <Card icon={Inbox} title="Codes and messages">
      <EntryList
        entries={(messages ?? [])
          .slice(0, maxMessageCount)
          .map(describeMessage)}
        emptyText={
          messages
            ? 'Sign-in codes and alerts to help centers appear here.'
            : `Cannot reach the dev inbox at ${inboxUrl}.`
        }
      />
    </Card>
  );
}

/** The phone's notification tray and its scheduled reminders. */
export function NotificationsCard({phone, state}) {
  const shownEntries = state.shownNotifications.toReversed().map(shown => ({
    title: shown.title,
    body: shown.body,
    onClick: () => phone.tapNotification(shown),
  }));
  const scheduledEntries = state.scheduledNotifications.map(scheduled => ({
    title: timeFormat.format(scheduled.fireAtMs),
    body: `${scheduled.title}: ${scheduled.body}`,
    onClick: () => phone.fireDueNotifications(scheduled.fireAtMs),
  }));
  return (
    <Card icon={Bell} title="Notifications">
      <EntryList entries={shownEntries} emptyText="The tray is empty." />
      <h3>Scheduled (click one to fire it now)</h3>
      <EntryList entries={scheduledEntries} emptyText="No reminders." />
    </Card>
  );
}

/** What the app handed to other apps. */
export function HandoffsCard({state}) {
  return (
    <Card icon={ExternalLink} title="Opened in other apps">
      <h3>SMS composer</h3>
      <EntryList
        entries={state.composedMessages
          .toReversed()
          .map(({to, body}) => ({title: `To ${to}`, body}))}
        emptyText="An offline emergency alert opens the composer."
      />
      <h3>Links</h3>
      <EntryList
        entries={state.openedLinks.toReversed().map(url => ({title: url}))}
        emptyText="Calls, directions and settings appear here."
      />
    </Card>
  );
}
