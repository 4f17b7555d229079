import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { ContentCoveredContext } from '../../../hooks/useIsContentCovered';
import { useAppSelector } from '../../../store/hooks';
import { CodePrompt } from './CodePrompt';

/** Resolves to the code key, or to null if the member cancels or the app locks. */
type PromptForCode = (reason: string) => Promise<string | null>;

interface OpenPrompt {
  reason: string;
  resolve(codeKey: string | null): void;
}

const PromptForCodeContext = createContext<PromptForCode | null>(null);

export function usePromptForCode(): PromptForCode {
  const promptForCode = useContext(PromptForCodeContext);
  if (promptForCode === null) {
    throw new Error(
      'usePromptForCode requires a ConfirmationProvider ancestor'
    );
  }
  return promptForCode;
}

/** Draws the code prompt of `useConfirmation` over `children`. */
export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const lockStatus = useAppSelector(({ lock }) => lock.status);
  const [prompt, setPrompt] = useState<OpenPrompt | null>(null);
  const isPromptVisible = prompt !== null && lockStatus === 'unlocked';

  const promptForCode = useCallback<PromptForCode>(
    (reason) =>
      new Promise<string | null>((resolve) =>
        setPrompt({ reason, resolve })
      ).finally(() => setPrompt(null)),
    []
  );

  useEffect(() => {
    if (lockStatus !== 'unlocked') {
      prompt?.resolve(null);
    }
  }, [lockStatus, prompt]);

  return (
    <PromptForCodeContext value={promptForCode}>
      <ContentCoveredContext value={isPromptVisible || lockStatus === 'locked'}>
        <View
          collapsable={false}
          style={styles.content}
          aria-hidden={isPromptVisible}
        >
          {children}
        </View>
      </ContentCoveredContext>
      {isPromptVisible && (
        <CodePrompt
          reason={prompt.reason}
          onVerified={prompt.resolve}
          onCancel={() => prompt.resolve(null)}
        />
      )}
    </PromptForCodeContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
