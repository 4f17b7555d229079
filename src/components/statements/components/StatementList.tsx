import FileClock from 'lucide-react-native/icons/file-clock';
import FileText from 'lucide-react-native/icons/file-text';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { ListRow, Panel, SectionHeader } from '../../common';
import { StatementSheet } from './StatementSheet';

type Summary = Schema<'StatementSummary'>;

const getYear = ({ month }: Summary) => month.slice(0, 4);

/** The statements by year. A row opens the choice of format. */
export function StatementList({ items, currency }: Schema<'StatementList'>) {
  const { t } = useTranslation();
  const format = useFormat();
  // The selection outlives the sheet, which still shows it while it closes.
  const [selected, setSelected] = useState<Summary>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renderRow(summary: Summary) {
    const { month, isFinal, closingBalanceMinor } = summary;
    return (
      <ListRow
        key={month}
        icon={isFinal ? FileText : FileClock}
        color={isFinal ? 'accent' : 'outgoing'}
        title={format.monthYear(month)}
        subtitle={
          isFinal
            ? t('statements.closingBalance', {
                amount: format.money(closingBalanceMinor, currency),
              })
            : t('statements.inProgress')
        }
        onPress={() => {
          setSelected(summary);
          setIsSheetOpen(true);
        }}
      />
    );
  }

  return (
    <>
      {[...new Set(items.map(getYear))].map((year) => (
        <Fragment key={year}>
          <SectionHeader title={year} />
          <Panel>
            {items.filter((item) => getYear(item) === year).map(renderRow)}
          </Panel>
        </Fragment>
      ))}
      {selected && (
        <StatementSheet
          statement={selected}
          visible={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
