import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { useSignOut } from '../../../hooks/useSignOut';
import { Button, ListRow, Panel, ResultView, Screen } from '../../common';
import { ClosureNotices } from './ClosureNotices';

interface AccountClosedProps {
  closure: Schema<'Closure'>;
}

export function AccountClosed({ closure }: AccountClosedProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const { payout, currency } = closure;
  const description =
    payout?.status === 'completed'
      ? t('accountClosure.closed.paidOut', {
          amount: format.money(payout.amountMinor, currency),
          name: payout.beneficiaryName,
        })
      : t('accountClosure.closed.description');

  return (
    <Screen
      footer={
        <Button
          variant="secondary"
          label={t('accountClosure.signOut')}
          onPress={() => signOut()}
        />
      }
    >
      <ClosureNotices closure={closure} />
      <ResultView
        status="success"
        title={t('accountClosure.closed.title')}
        description={description}
      >
        <Panel>
          <ListRow
            icon={FileText}
            title={t('accountClosure.closed.statements')}
            onPress={() => navigation.navigate('Statements')}
          />
          <ListRow
            icon={FileDown}
            color="teal"
            title={t('accountClosure.export.title')}
            onPress={() => navigation.navigate('ExportData')}
          />
          <ListRow
            destructive
            icon={Trash}
            title={t('accountClosure.deletion.action')}
            onPress={() => navigation.navigate('RequestDeletion')}
          />
        </Panel>
      </ResultView>
    </Screen>
  );
}
