import Banknote from 'lucide-react-native/icons/banknote';
import Globe from 'lucide-react-native/icons/globe';
import Nfc from 'lucide-react-native/icons/nfc';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { ColorName } from '../../../theme';
import { type IconComponent, Panel, SwitchRow } from '../../common';
import type { CardSwitch } from '../cardRules';
import { useCardCommands } from '../hooks/useCardCommands';

interface CardSwitchesProps {
  card: Schema<'Card'>;
}

export function CardSwitches({ card }: CardSwitchesProps) {
  return (
    <Panel>
      <CardSwitchRow
        card={card}
        name="onlineEnabled"
        icon={Globe}
        color="accent"
      />
      <CardSwitchRow
        card={card}
        name="contactlessEnabled"
        icon={Nfc}
        color="teal"
      />
      <CardSwitchRow
        card={card}
        name="atmEnabled"
        icon={Banknote}
        color="positive"
      />
    </Panel>
  );
}

interface CardSwitchRowProps extends CardSwitchesProps {
  name: CardSwitch;
  icon: IconComponent;
  color: ColorName;
}

function CardSwitchRow({ card, name, icon, color }: CardSwitchRowProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { enableSwitch, disableSwitch } = useCardCommands(card.id);
  // Keeps the thumb where the member put it until the server has answered.
  const [requestedValue, setRequestedValue] = useState<boolean>();

  async function handleChange(isEnabled: boolean) {
    setRequestedValue(isEnabled);
    await (isEnabled ? enableSwitch(name) : disableSwitch(name));
    setRequestedValue(undefined);
  }

  return (
    <SwitchRow
      icon={icon}
      color={color}
      title={t(`cards.switches.${name}.title`)}
      value={requestedValue ?? card[name]}
      onValueChange={handleChange}
      disabled={isOffline || requestedValue !== undefined}
    />
  );
}
