import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  updateCachedCard,
  useFreezeCardMutation,
  useRestrictCardMutation,
} from '../../../api/endpoints/cards';
import type { ApiRequest, Schema } from '../../../api/types';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useAppDispatch } from '../../../store/hooks';
import { useToast } from '../../common';
import type { CardSwitch } from '../cardRules';

type CommandName = 'freeze' | 'unfreeze' | 'replace' | CardSwitch;

/** The one-tap changes to a card. Each reports its result in a toast. */
export function useCardCommands(cardId: string) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const describeError = useErrorMessage();
  const { sendConfirmed } = useConfirmation();
  const [sendFreeze] = useFreezeCardMutation();
  const [sendRestriction] = useRestrictCardMutation();
  const [runningCommand, setRunningCommand] = useState<CommandName>();

  /** `send` resolves to undefined when the member cancels the confirmation. */
  async function runCommand(
    name: CommandName,
    successMessage: string,
    send: () => Promise<Schema<'Card'> | undefined>
  ) {
    setRunningCommand(name);
    try {
      const card = await send();
      if (card) {
        dispatch(updateCachedCard(card));
        showToast(successMessage);
      }
    } catch (error) {
      showToast(describeError(error), 'danger');
    } finally {
      setRunningCommand(undefined);
    }
  }

  async function sendProtected(request: ApiRequest, reason: string) {
    const outcome = await sendConfirmed<Schema<'Card'>>({
      request,
      reason,
      invalidates: ['Card'],
    });
    return outcome.status === 'sent' ? outcome.data : undefined;
  }

  return {
    runningCommand,
    freezeCard: () =>
      runCommand('freeze', t('cards.toasts.frozen'), () =>
        sendFreeze(cardId).unwrap()
      ),
    unfreezeCard: () =>
      runCommand('unfreeze', t('cards.toasts.unfrozen'), () =>
        sendProtected(
          { method: 'POST', path: `/cards/${cardId}/unfreeze` },
          t('cards.prompts.unfreeze')
        )
      ),
    replaceCard: () =>
      runCommand('replace', t('cards.toasts.replaced'), () =>
        sendProtected(
          { method: 'POST', path: `/cards/${cardId}/replacement` },
          t('cards.prompts.replace')
        )
      ),
    enableSwitch: (name: CardSwitch) =>
      runCommand(name, t(`cards.switches.${name}.enabled`), () =>
        sendProtected(
          { method: 'PATCH', path: `/cards/${cardId}`, body: { [name]: true } },
          t(`cards.switches.${name}.enable`)
        )
      ),
    disableSwitch: (name: CardSwitch) =>
      runCommand(name, t(`cards.switches.${name}.disabled`), () =>
        sendRestriction({ cardId, change: { [name]: false } }).unwrap()
      ),
  };
}
