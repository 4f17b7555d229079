import { useState } from 'react';
import type { Schema } from '../../../src/api/types';
import { ActionButton, CurrentUser, Section, Select } from '../controls';
import { devApi, usePolledValue } from '../panelApi';

type RejectionReason = Schema<'KycRejectionReason'>;

const REVIEW_PATH = '/dev/identity-review';
const REVIEW_MODE_LABELS = {
  approve: 'Approve all',
  hold: 'Hold all',
  reject: 'Reject all',
};
const REJECTION_REASONS: RejectionReason[] = [
  'document_unreadable',
  'document_expired',
  'document_not_accepted',
  'selfie_mismatch',
  'details_mismatch',
];

export function IdentitySection() {
  const review = usePolledValue<{ mode: string }>(REVIEW_PATH);
  const [reason, setReason] = useState<RejectionReason>('document_unreadable');

  return (
    <Section title="Identity check">
      <p>
        Two seconds after a submission:{' '}
        <strong>{review?.mode ?? 'unknown'}</strong>
      </p>
      {Object.entries(REVIEW_MODE_LABELS).map(([mode, label]) => (
        <ActionButton
          key={mode}
          label={label}
          onPress={() => devApi.put(REVIEW_PATH, { mode, reason })}
        />
      ))}
      <Select
        label="Rejection reason"
        options={REJECTION_REASONS}
        value={reason}
        onChange={setReason}
      />
      <CurrentUser>
        {(userId) => (
          <>
            <ActionButton
              label="Approve this user"
              onPress={() =>
                devApi.post(`/dev/identity-checks/${userId}/approve`, {})
              }
            />
            <ActionButton
              label="Reject this user"
              onPress={() =>
                devApi.post(`/dev/identity-checks/${userId}/reject`, { reason })
              }
            />
          </>
        )}
      </CurrentUser>
    </Section>
  );
}
