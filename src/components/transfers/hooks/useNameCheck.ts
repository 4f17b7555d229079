import { useState } from 'react';

import {
  useCheckBeneficiaryNameMutation,
  useCreateBeneficiaryMutation,
} from '../../../api/endpoints/transfers';
import type { Schema } from '../../../api/types';
import type { NameCheckSheetProps } from '../components/NameCheckSheet';

type AcceptHandler = (
  beneficiary: Schema<'Beneficiary'>,
  outcome: Schema<'NameCheck'>['outcome']
) => void;

interface Warning {
  beneficiary: Schema<'Beneficiary'>;
  nameCheck: Schema<'NameCheck'>;
}

/** Checks a beneficiary's name. Any outcome but a match asks the member before `onAccepted` is called. */
export function useNameCheck(onAccepted: AcceptHandler) {
  const [requestCheck, { isLoading: isChecking }] =
    useCheckBeneficiaryNameMutation();
  const [saveBeneficiary, saving] = useCreateBeneficiaryMutation();
  const [warning, setWarning] = useState<Warning>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const acceptBeneficiary: AcceptHandler = (beneficiary, outcome) => {
    setIsSheetVisible(false);
    onAccepted(beneficiary, outcome);
  };

  const checkName = async (beneficiary: Schema<'Beneficiary'>) => {
    const { data } = await requestCheck(beneficiary.id);
    const nameCheck = data ?? { outcome: 'unavailable' };
    if (nameCheck.outcome === 'match') {
      acceptBeneficiary(beneficiary, 'match');
      return;
    }
    saving.reset();
    setWarning({ beneficiary, nameCheck });
    setIsSheetVisible(true);
  };

  const adoptName = async (saved: Schema<'Beneficiary'>, name: string) => {
    const { country, iban, bic, sortCode, accountNumber } = saved;
    const request = { name, country, iban, bic, sortCode, accountNumber };
    const { data } = await saveBeneficiary(request);
    if (data) {
      acceptBeneficiary(data, 'match');
    }
  };

  const sheetProps: NameCheckSheetProps | undefined = warning && {
    visible: isSheetVisible,
    savedName: warning.beneficiary.name,
    nameCheck: warning.nameCheck,
    isSaving: saving.isLoading,
    error: saving.error,
    onAdoptName: (name) => adoptName(warning.beneficiary, name),
    onContinue: () =>
      acceptBeneficiary(warning.beneficiary, warning.nameCheck.outcome),
    onClose: () => setIsSheetVisible(false),
  };

  return { checkName, isChecking, sheetProps };
}
