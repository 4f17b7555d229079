import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api/types';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';
import { normalizePhone } from '../../utils/phone';
import { ResultScreen } from '../common';
import { VerifiedForm } from '../verification';
import { ContactStep } from './components/ContactStep';

interface ContactValues {
  email: string;
  phone: string;
  phoneCountry?: string;
}

export function ChangeContactScreen({ route }: ScreenProps<'ChangeContact'>) {
  const { contactType } = route.params;
  const { t } = useTranslation();
  const { user, refetch } = useCurrentUser();
  const { sendConfirmed } = useConfirmation();
  const [isChanged, setIsChanged] = useState(false);

  if (isChanged) {
    return (
      <ResultScreen
        status="success"
        title={t(`profile.${contactType}.changed`)}
        description={t(`profile.${contactType}.changedDetail`)}
      />
    );
  }
  if (!user) {
    return null;
  }

  const startChange = async (values: ContactValues) => {
    const country = values.phoneCountry ?? user.residenceCountry;
    const body =
      contactType === 'email'
        ? { email: values.email.trim() }
        : { phone: normalizePhone(values.phone, country) };
    const outcome = await sendConfirmed<Schema<'Verification'>>({
      request: { method: 'POST', path: `/me/${contactType}`, body },
      reason: t(`profile.${contactType}.reason`),
    });
    return outcome.status === 'sent' ? outcome.data : undefined;
  };

  function finishChange() {
    refetch();
    setIsChanged(true);
  }

  return (
    <VerifiedForm
      fieldNames={[contactType]}
      onSubmit={startChange}
      onComplete={finishChange}
    >
      <ContactStep contactType={contactType} user={user} />
    </VerifiedForm>
  );
}
