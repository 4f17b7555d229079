import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { settings } from '../../../locales/en/settings';
import type { ColorName } from '../../../theme';
import {
  type IconComponent,
  ListRow,
  Panel,
  SectionHeader,
} from '../../common';

const ICON_SIZE = 34;

interface SettingsGroupProps {
  name: keyof typeof settings.sections;
  children: ReactNode;
}

export function SettingsGroup({ name, children }: SettingsGroupProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t(`settings.sections.${name}`)} />
      <Panel>{children}</Panel>
    </>
  );
}

interface SettingsRowProps {
  name: keyof typeof settings.rows;
  icon: IconComponent;
  color?: ColorName;
  value?: string;
  destructive?: boolean;
  onPress: () => void;
}

export function SettingsRow({ name, ...rowProps }: SettingsRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      title={t(`settings.rows.${name}`)}
      iconSize={ICON_SIZE}
    />
  );
}
