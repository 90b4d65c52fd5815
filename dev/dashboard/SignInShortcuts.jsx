import {useMutation} from '@tanstack/react-query';

import {Button} from '../../dashboard/src/components/Button';
import {Card, MutedText, Row} from '../../dashboard/src/components/Layout';
import {ErrorNotice} from '../../dashboard/src/components/Notice';
import {inboxUrl} from './addresses';

const testLogins = [
  {label: 'Supervisor', destination: 'supervisor@example.test'},
  {label: 'Administrator', destination: 'admin@example.test'},
];

async function fetchLatestCode(destination) {
  const query = new URLSearchParams({to: destination});
  const response = await fetch(`${inboxUrl}/messages?${query}`);
  const [latestMessage] = await response.json();
  return latestMessage.body.match(/\b\d{6}\b/)[0];
}

/** Signs in a test login through the real flow, with its code from the dev inbox. */
export function SignInShortcuts({api, onSignIn}) {
  const signIn = useMutation({
    async mutationFn(destination) {
      await api.requestOtp({body: {destination}});
      const code = await fetchLatestCode(destination);
      return api.verifyOtp({body: {destination, code, client: 'dashboard'}});
    },
    onSuccess: session => onSignIn(session.token),
  });

  return (
    <Card>
      <MutedText as="p" isSmall>
        Development only: use a test login, or read any code in the{' '}
        <a href={inboxUrl} target="_blank" rel="noreferrer">
          dev inbox
        </a>
        .
      </MutedText>
      <Row>
        {testLogins.map(({label, destination}) => (
          <Button
            key={destination}
            isPending={signIn.isPending && signIn.variables === destination}
            onClick={() => signIn.mutate(destination)}>
            {label}
          </Button>
        ))}
      </Row>
      <ErrorNotice error={signIn.error} />
    </Card>
  );
}
