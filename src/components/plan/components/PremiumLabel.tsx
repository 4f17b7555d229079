import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { AppText, Icon } from '../../common';

export function PremiumLabel() {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Icon icon={Sparkles} color="premium" />
      <AppText variant="bodyStrong" color="premium" role="heading">
        {t('plan.names.premium')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
