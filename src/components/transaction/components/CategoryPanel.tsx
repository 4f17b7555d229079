import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { CATEGORY_STYLES, DetailRow, Panel } from '../../common';
import { CategorySheet } from './CategorySheet';

export function CategoryPanel({
  transaction,
}: {
  transaction: Schema<'Transaction'>;
}) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Panel>
      <DetailRow
        label={t('transaction.category')}
        value={t(`common.categories.${transaction.category}`)}
        icon={CATEGORY_STYLES[transaction.category].icon}
        valueColor="accent"
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <CategorySheet
          transaction={transaction}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Panel>
  );
}
