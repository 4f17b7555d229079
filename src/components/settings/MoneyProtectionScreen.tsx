import ExternalLink from 'lucide-react-native/icons/external-link';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Vault from 'lucide-react-native/icons/vault';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetServiceInfoQuery } from '../../api/endpoints/account';
import { useAccountCurrency } from '../../hooks/useAccountCurrency';
import {
  AppText,
  Button,
  Hero,
  ListRow,
  Panel,
  Screen,
  useOpenLink,
} from '../common';

const FACTS = [
  { name: 'separate', icon: Vault, color: 'positive' },
  { name: 'notLent', icon: HandCoins, color: 'accent' },
  { name: 'noGuarantee', icon: Info, color: 'warning' },
] as const;

export function MoneyProtectionScreen() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { data: serviceInfo } = useGetServiceInfoQuery();
  const currency = useAccountCurrency();
  const jurisdiction = {
    region: t(`settings.protection.regions.${currency}`),
    scheme: t(`settings.protection.schemes.${currency}`),
  };

  return (
    <Screen
      footer={
        serviceInfo && (
          <Button
            label={t('settings.protection.terms')}
            variant="secondary"
            icon={ExternalLink}
            onPress={() => openLink(serviceInfo.termsUrl)}
          />
        )
      }
    >
      <Hero
        icon={ShieldCheck}
        color="teal"
        title={t('settings.protection.title')}
        description={t('settings.protection.description')}
      />
      <Panel>
        {FACTS.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            icon={icon}
            color={color}
            iconSize={36}
            title={t(`settings.protection.${name}.title`)}
            subtitle={t(`settings.protection.${name}.text`, jurisdiction)}
            style={styles.fact}
          />
        ))}
      </Panel>
      {serviceInfo && (
        <AppText variant="secondary" color="textMuted" align="center">
          {t('settings.protection.operator', {
            legalName: serviceInfo.legalName,
          })}
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
});
