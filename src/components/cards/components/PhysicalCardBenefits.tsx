import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import Nfc from 'lucide-react-native/icons/nfc';
import { useTranslation } from 'react-i18next';

import { ListRow, Panel } from '../../common';

const BENEFITS = [
  { name: 'shops', icon: Nfc, color: 'teal' },
  { name: 'cash', icon: Banknote, color: 'positive' },
  { name: 'noAnnualFee', icon: BadgeCheck, color: 'accent' },
] as const;

export function PhysicalCardBenefits() {
  const { t } = useTranslation();

  return (
    <Panel>
      {BENEFITS.map(({ name, icon, color }) => (
        <ListRow
          key={name}
          icon={icon}
          color={color}
          title={t(`cards.benefits.${name}.title`)}
          subtitle={t(`cards.benefits.${name}.subtitle`)}
        />
      ))}
    </Panel>
  );
}
