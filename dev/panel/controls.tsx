import { useState, type ReactNode } from 'react';
import { useDevice } from './useDevice';

interface SectionProps {
  title: string;
  isOpen?: boolean;
  children: ReactNode;
}

export function Section({ title, isOpen = false, children }: SectionProps) {
  return (
    <details open={isOpen}>
      <summary>{title}</summary>
      <div className="section-body">{children}</div>
    </details>
  );
}

interface CurrentUserProps {
  children(userId: string): ReactNode;
}

/** Renders controls for the user who last signed in on the phone. */
export function CurrentUser({ children }: CurrentUserProps) {
  const { currentUserId } = useDevice().state;
  return currentUserId ? (
    children(currentUserId)
  ) : (
    <p>Sign in on the phone first.</p>
  );
}

interface ActionButtonProps {
  label: string;
  /** The string result, "Done" or the failure is displayed below the button. */
  onPress(): Promise<string | void>;
}

export function ActionButton({ label, onPress }: ActionButtonProps) {
  const [isBusy, setIsBusy] = useState(false);
  const [result, setResult] = useState<{ text: string; role?: 'alert' }>();

  async function runAction() {
    setIsBusy(true);
    try {
      const text = await onPress();
      setResult({ text: typeof text === 'string' ? text : 'Done' });
    } catch (error) {
      setResult({ text: String(error), role: 'alert' });
    }
    setIsBusy(false);
  }

  return (
    <>
      <button type="button" disabled={isBusy} onClick={runAction}>
        {label}
      </button>
      {result && <output role={result.role}>{result.text}</output>}
    </>
  );
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Checkbox({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

export function Input({
  label,
  value,
  onChange,
  type = 'text',
}: FieldProps<string> & { type?: 'text' | 'number' | 'datetime-local' }) {
  return (
    <label>
      {label}
      <input
        type={type}
        value={value}
        onChange={(event) => onChange(event.target.value)}
      />
    </label>
  );
}

export function Select<Value extends string>({
  label,
  value,
  onChange,
  options,
}: FieldProps<Value> & { options: readonly Value[] }) {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={(event) => onChange(event.target.value as Value)}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
