import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { Schema } from '../../api/types';
import { type NotificationData, useServices } from '../../services';
import { useNotificationPermission } from './hooks/useNotificationPermission';

/** Keeps the push token registered, and opens the screen of a pressed notification. */
export function NotificationsWatcher() {
  const { notifications } = useServices();
  const navigation = useNavigation();
  useNotificationPermission();

  const openTarget = useEffectEvent(({ topic, targetId }: NotificationData) => {
    switch (topic as Schema<'PushTopic'>) {
      case 'three_d_secure':
        if (targetId) {
          navigation.navigate('ThreeDSecure', { challengeId: targetId });
        }
        break;
      case 'card_payment':
      case 'cash_withdrawal':
      case 'card_refund':
      case 'money_received':
        if (targetId) {
          navigation.navigate('TransactionDetail', { transactionId: targetId });
        }
        break;
      case 'card_shipped':
        navigation.navigate('Tabs', { screen: 'Cards' }, { pop: true });
        break;
      case 'budget_alert':
        navigation.navigate('Budget');
        break;
      case 'identity_decision':
        // The navigator already shows the screen for the decision.
        break;
    }
  });

  useEffect(
    () => notifications.subscribeToPresses((data) => openTarget(data)),
    [notifications]
  );
  return null;
}
