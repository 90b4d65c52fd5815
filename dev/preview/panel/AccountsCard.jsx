import {UserRound} from 'lucide-react';
import {useState} from 'react';
import {Card} from './controls';
import {createSession} from './inbox';

const roles = ['Citizen', 'Worker', 'Supervisor', 'Admin'];

/** Signs the phone in with a test login. */
export function AccountsCard({phone}) {
  const [errorMessage, setErrorMessage] = useState(null);

  async function signIn(destination) {
    setErrorMessage(null);
    try {
      await phone.runtime.signIn(await createSession(destination));
    } catch (error) {
      setErrorMessage(`Cannot sign in as ${destination}: ${error.message}`);
    }
  }

  return (
    <Card icon={UserRound} title="Test logins">
      <div className="grid">
        {roles.map(role => {
          const destination = `${role.toLowerCase()}@example.test`;
          return (
            <button
              key={role}
              className="entry"
              onClick={() => signIn(destination)}>
              <strong>{role}</strong>
              <span>{destination}</span>
            </button>
          );
        })}
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </Card>
  );
}
