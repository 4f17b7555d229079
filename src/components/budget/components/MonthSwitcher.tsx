import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormat } from '../../../hooks/useFormat';
import { colors, radii } from '../../../theme';
import { AppText, IconButton } from '../../common';

interface MonthSwitcherProps {
  month: string;
  previousMonth?: string;
  nextMonth?: string;
  onSelect: (month: string | undefined) => void;
}

export function MonthSwitcher({
  month,
  previousMonth,
  nextMonth,
  onSelect,
}: MonthSwitcherProps) {
  const { t } = useTranslation();
  const monthName = useFormat().monthYear(month);
  useAnnouncement(monthName);
  return (
    <View style={styles.switcher}>
      <IconButton
        icon={ChevronLeft}
        size={20}
        label={t('budget.previousMonth')}
        disabled={!previousMonth}
        onPress={() => onSelect(previousMonth)}
      />
      <AppText
        role="heading"

        variant="bodyStrong"
        align="center"
        style={styles.month}
      >
        {monthName}
      </AppText>
      <IconButton
        icon={ChevronRight}
        size={20}
        label={t('budget.nextMonth')}
        disabled={!nextMonth}
        onPress={() => onSelect(nextMonth)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  month: { flex: 1 },
});
