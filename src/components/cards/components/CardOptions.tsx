import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../api/types';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { Banner, Button, DetailRow, ListRow, Panel } from '../../common';
import {
  canOrderPhysicalCard,
  findCardByType,
  getDisplayedStatus,
  isCardInUse,
} from '../cardRules';
import type { CardReveal } from '../hooks/useCardReveal';
import { CardActions } from './CardActions';
import { CardSwitches } from './CardSwitches';
import { DeliveryProgress } from './DeliveryProgress';
import { MonthlyLimitPanel } from './MonthlyLimitPanel';
import { OrderCardRow } from './OrderCardRow';
import { PhysicalCardBenefits } from './PhysicalCardBenefits';
import { ReplaceCardRow } from './ReplaceCardRow';
import { ReportLostRow } from './ReportLostRow';

interface CardProps {
  card: Schema<'Card'>;
  cardList: Schema<'CardList'>;
}

interface CardOptionsProps {
  /** Undefined for a physical card that has not been ordered. */
  card?: Schema<'Card'>;
  cardList: Schema<'CardList'>;
  reveal: CardReveal;
}

/** Everything below the carousel, for the status of the selected card. */
export function CardOptions({ card, cardList, reveal }: CardOptionsProps) {
  if (!card) {
    return (
      <>
        <OrderCardRow cardList={cardList} />
        <PhysicalCardBenefits />
      </>
    );
  }
  if (card.delivery) {
    return (
      <DeliveryOptions
        card={card}
        cardList={cardList}
        delivery={card.delivery}
      />
    );
  }
  if (isCardInUse(card)) {
    return <UsageOptions card={card} cardList={cardList} reveal={reveal} />;
  }
  return <RenewalOptions card={card} cardList={cardList} />;
}

function UsageOptions({
  card,
  cardList,
  reveal,
}: CardProps & { reveal: CardReveal }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  return (
    <>
      <CardActions card={card} reveal={reveal} />
      {card.status === 'frozen' && (
        <Banner icon={Snowflake} message={t('cards.notices.frozen')} />
      )}
      <MonthlyLimitPanel card={card} cardList={cardList} />
      {canOrderPhysicalCard(findCardByType(cardList, 'physical')) && (
        <OrderCardRow cardList={cardList} />
      )}
      <CardSwitches card={card} />
      <Panel>
        {card.type === 'virtual' ? (
          <ReplaceCardRow cardId={card.id} />
        ) : (
          <>
            <ListRow
              icon={KeyRound}
              color="violet"
              title={t('cards.pin.change')}
              onPress={() =>
                navigation.navigate('ChangeCardPin', { cardId: card.id })
              }
              disabled={isOffline}
            />
            <ReportLostRow card={card} cardList={cardList} />
          </>
        )}
      </Panel>
      <Panel>
        <DetailRow
          label={t('cards.validUntil')}
          value={format.date(card.validUntil)}
        />
      </Panel>
    </>
  );
}

function DeliveryOptions({
  card,
  cardList,
  delivery,
}: CardProps & { delivery: Schema<'CardDelivery'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const hasShipped = card.status !== 'ordered';
  const isLocked = getDisplayedStatus(card) === 'activationLocked';

  return (
    <>
      {isLocked && (
        <Banner tone="danger" message={t('errors.card_activation_locked')} />
      )}
      {hasShipped && !isLocked && (
        <Button
          label={t('cards.activation.action')}
          variant={card.status === 'inactive' ? 'primary' : 'secondary'}
          onPress={() =>
            navigation.navigate('ActivateCard', { cardId: card.id })
          }
          disabled={isOffline}
        />
      )}
      <DeliveryProgress card={card} delivery={delivery} />
      <Panel>
        <DetailRow
          label={t('cards.validUntil')}
          value={format.date(card.validUntil)}
        />
      </Panel>
      {hasShipped && (
        <Panel>
          <ReportLostRow card={card} cardList={cardList} />
        </Panel>
      )}
    </>
  );
}

function RenewalOptions({ card, cardList }: CardProps) {
  const { t } = useTranslation();
  const format = useFormat();

  if (card.status === 'cancelled') {
    return <Banner message={t('cards.notices.cancelled')} />;
  }
  return (
    <>
      {card.status === 'lost' ? (
        <Banner tone="danger" message={t('cards.notices.lost')} />
      ) : (
        <Banner
          tone="warning"
          message={t('cards.notices.expired', {
            date: format.date(card.validUntil),
          })}
        />
      )}
      {card.type === 'virtual' ? (
        <Panel>
          <ReplaceCardRow cardId={card.id} />
        </Panel>
      ) : (
        <OrderCardRow cardList={cardList} />
      )}
    </>
  );
}
