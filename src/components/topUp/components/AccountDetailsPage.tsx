import Landmark from 'lucide-react-native/icons/landmark';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { Schema } from '../../../api/types';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useServices } from '../../../services';
import { colors, COMPACT_WINDOW_HEIGHT, radii, spacing } from '../../../theme';
import {
  AppText,
  Button,
  CopyRow,
  Hero,
  Panel,
  Screen,
  useToast,
} from '../../common';
import { buildSepaQrPayload, listAccountDetails } from '../accountDetails';

interface AccountDetailsPageProps {
  account: Schema<'Account'>;
  methodControl: ReactNode;
}

function PaymentQrCode({ payload }: { payload: string }) {
  const { t } = useTranslation();
  const size = useIsNarrow() ? 116 : 152;
  return (
    <View style={styles.qrSection}>
      <View
        accessible
        role="img"
        aria-label={t('topUp.bank.qrLabel')}
        style={styles.qrPanel}
      >
        <QRCode
          value={payload}
          size={size}
          ecl="M"
          color={colors.black}
          backgroundColor={colors.white}
        />
      </View>
      <AppText variant="secondary" color="textMuted" align="center">
        {t('topUp.bank.qrHint')}
      </AppText>
    </View>
  );
}

export function AccountDetailsPage({
  account,
  methodControl,
}: AccountDetailsPageProps) {
  const { t } = useTranslation();
  const { share } = useServices();
  const showToast = useToast();
  // A short screen has no room for the details below an illustration.
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const details = listAccountDetails(account).map((detail) => ({
    ...detail,
    label: t(`topUp.bank.${detail.name}`),
  }));

  function shareDetails() {
    const lines = details.map(({ label, value }) =>
      t('topUp.bank.shareLine', { label, value })
    );
    share
      .shareText(lines.join('\n'))
      .catch(() => showToast(t('topUp.bank.shareFailed'), 'danger'));
  }

  const qrCode =
    account.currency === 'EUR' && account.iban ? (
      <PaymentQrCode
        payload={buildSepaQrPayload(
          account.holderName,
          account.iban,
          account.bic
        )}
      />
    ) : undefined;
  const detailsPanel = (
    <Panel>
      {details.map(({ name, label, value, copyValue }) => (
        <CopyRow key={name} label={label} value={value} copyValue={copyValue} />
      ))}
    </Panel>
  );

  return (
    <Screen
      title={t('topUp.title')}
      leading="close"
      footer={
        <Button
          label={t('topUp.bank.share')}
          variant="secondary"
          icon={Share}
          onPress={shareDetails}
        />
      }
    >
      {methodControl}
      {isCompact ? (
        <>
          {detailsPanel}
          {qrCode}
        </>
      ) : (
        <>
          {qrCode ?? (
            <Hero
              icon={Landmark}
              color="teal"
              title={t('topUp.bank.ukTitle')}
              description={t('topUp.bank.ukHint')}
            />
          )}
          {detailsPanel}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  qrSection: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  qrPanel: {
    padding: 18,
    borderRadius: radii.panel,
    backgroundColor: colors.white,
  },
});
