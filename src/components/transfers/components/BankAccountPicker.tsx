import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { Banner, Button, Sheet } from '../../common';
import { BANK_LOCATIONS } from '../accountFormats';
import { useNameCheck } from '../hooks/useNameCheck';
import { BeneficiaryForm } from './BeneficiaryForm';
import { BeneficiaryList } from './BeneficiaryList';
import { NameCheckSheet } from './NameCheckSheet';

interface BankAccountPickerProps {
  currency: Schema<'Currency'>;
  /** Called after the name check. */
  onSelect: (beneficiary: Schema<'Beneficiary'>) => void;
}

/** Picks or adds an account that a Bank transfer can reach, within another feature's screen. */
export function BankAccountPicker({
  currency,
  onSelect,
}: BankAccountPickerProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isAdding, setIsAdding] = useState(false);
  const [isOutOfZone, setIsOutOfZone] = useState(false);
  const nameCheck = useNameCheck((beneficiary) => onSelect(beneficiary));

  const selectSaved = (beneficiary: Schema<'Beneficiary'>) => {
    setIsAdding(false);
    setIsOutOfZone(beneficiary.transferType !== 'bank');
    if (beneficiary.transferType === 'bank') {
      nameCheck.checkName(beneficiary);
    }
  };

  return (
    <>
      <BeneficiaryList
        isListed={(beneficiary) => beneficiary.transferType === 'bank'}
        onSelect={nameCheck.checkName}
      />
      {isOutOfZone && (
        <Banner tone="danger" message={t('transfers.bank.outOfZone')} />
      )}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('transfers.bank.addAccount')}
        disabled={isOffline}
        busy={nameCheck.isChecking}
        onPress={() => setIsAdding(true)}
      />
      <Sheet
        visible={isAdding}
        onClose={() => setIsAdding(false)}
        title={t('transfers.bank.addAccount')}
      >
        <BeneficiaryForm
          location={BANK_LOCATIONS[currency]}
          onSaved={selectSaved}
        >
          {({ fields, submitButton }) => (
            <>
              {fields}
              {submitButton}
            </>
          )}
        </BeneficiaryForm>
      </Sheet>
      {nameCheck.sheetProps && <NameCheckSheet {...nameCheck.sheetProps} />}
    </>
  );
}
