import Banknote from 'lucide-react-native/icons/banknote';
import Globe from 'lucide-react-native/icons/globe';
import Nfc from 'lucide-react-native/icons/nfc';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { Panel, SwitchRow } from '../../common';
import { useCardCommands } from '../hooks/useCardCommands';

const SWITCHES = [
  { name: 'onlineEnabled', icon: Globe, color: 'accent' },
  { name: 'contactlessEnabled', icon: Nfc, color: 'teal' },
  { name: 'atmEnabled', icon: Banknote, color: 'positive' },
] as const;

interface CardSwitchesProps {
  card: Schema<'Card'>;
}

export function CardSwitches({ card }: CardSwitchesProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { runningCommand, enableSwitch, disableSwitch } = useCardCommands(
    card.id
  );

  return (
    <Panel>
      {SWITCHES.map(({ name, icon, color }) => (
        <SwitchRow
          key={name}
          icon={icon}
          color={color}
          title={t(`cards.switches.${name}.title`)}
          value={card[name]}
          onValueChange={(isEnabled) =>
            isEnabled ? enableSwitch(name) : disableSwitch(name)
          }
          disabled={isOffline || runningCommand === name}
        />
      ))}
    </Panel>
  );
}
