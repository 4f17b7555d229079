import { Section } from '../controls';
import { usePolledValue } from '../panelApi';

interface Login {
  name: string;
  email: string;
  password: string;
  description: string;
}

export function LoginsSection() {
  const logins = usePolledValue<Login[]>('/dev/logins');

  return (
    <Section title="Test logins" isOpen>
      {logins ? (
        <ul>
          {logins.map(({ name, email, password, description }) => (
            <li key={email}>
              <strong>{name}</strong> · {description}
              <br />
              <code>{email}</code> · <code>{password}</code>
            </li>
          ))}
        </ul>
      ) : (
        <p>Waiting for the development server…</p>
      )}
    </Section>
  );
}
