import { ActionButton, Section } from '../controls';
import { usePolledValue } from '../panelApi';

const VISIBLE_MESSAGE_COUNT = 4;

interface InboxMessage {
  id: string;
  channel: 'email' | 'sms';
  to: string;
  subject: string;
  body: string;
  code?: string;
  sentAt: string;
}

function InboxItem({ message }: { message: InboxMessage }) {
  const { channel, to, subject, body, code, sentAt } = message;

  return (
    <li>
      <small>
        {new Date(sentAt).toLocaleTimeString()} ·{' '}
        {channel === 'sms' ? 'SMS' : 'E-mail'} to {to}
      </small>
      <div>
        <strong>{code ?? subject}</strong>{' '}
        {code && (
          <ActionButton
            label="Copy code"
            onPress={() => navigator.clipboard.writeText(code)}
          />
        )}
      </div>
      <small>{body}</small>
    </li>
  );
}

export function InboxSection() {
  const inbox = usePolledValue<{ items: InboxMessage[] }>('/dev/messages');
  const messages = inbox?.items.slice(0, VISIBLE_MESSAGE_COUNT) ?? [];

  return (
    <Section title="E-mail and SMS" isOpen>
      {messages.length === 0 ? (
        <p>Sign-up and sign-in codes arrive here.</p>
      ) : (
        <ul>
          {messages.map((message) => (
            <InboxItem key={message.id} message={message} />
          ))}
        </ul>
      )}
    </Section>
  );
}
