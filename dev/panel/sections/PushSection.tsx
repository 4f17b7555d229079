import type { NotificationData } from '../../../src/services';
import { ActionButton, CurrentUser, Section } from '../controls';
import { usePolledValue } from '../panelApi';
import { useDevice } from '../useDevice';

const MAX_LISTED_PUSH_COUNT = 10;

interface Push {
  title: string;
  body: string;
  data: NotificationData;
}

function PushList({ userId }: { userId: string }) {
  const { state, updateDevice } = useDevice();
  const pushes = usePolledValue<Push[]>(`/dev/pushes?userId=${userId}`) ?? [];

  if (state.notificationPermission !== 'granted') {
    return <p>Turn notifications on in the app, under Settings.</p>;
  }
  if (pushes.length === 0) {
    return <p>No notification yet.</p>;
  }
  return pushes
    .slice(0, MAX_LISTED_PUSH_COUNT)
    .map(({ title, body, data }, index) => (
      <p key={pushes.length - index}>
        <strong>{title}</strong> {body}{' '}
        <ActionButton
          label="Tap"
          onPress={async () => updateDevice({ pressedNotification: data })}
        />
      </p>
    ));
}

export function PushSection() {
  return (
    <Section title="Push notifications">
      <CurrentUser>{(userId) => <PushList userId={userId} />}</CurrentUser>
    </Section>
  );
}
