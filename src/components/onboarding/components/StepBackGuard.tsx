import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../common';

interface StepBackGuardProps {
  stepIndex: number;
  onStepBack(): void;
}

/** Makes every way of going back return one step, and asks before the first step discards the form. */
export function StepBackGuard({ stepIndex, onStepBack }: StepBackGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm();
  const { dirty = false } = useFormState({ subscription: { dirty: true } });
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();

  usePreventRemove(stepIndex > 0 || dirty, ({ data }) => {
    if (stepIndex === 0) {
      setLeaveAction(data.action);
    } else if (!form.getState().submitting) {
      onStepBack();
    }
  });

  return (
    <ConfirmSheet
      visible={leaveAction !== undefined}
      onClose={() => setLeaveAction(undefined)}
      title={t('onboarding.identity.leave.title')}
      message={t('onboarding.identity.leave.message')}
      confirmLabel={t('onboarding.identity.leave.confirm')}
      destructive
      onConfirm={() => leaveAction && navigation.dispatch(leaveAction)}
    />
  );
}
