import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderWithServices } from '../../../dev/testing';
import { ContentCoveredContext } from '../../hooks/useIsContentCovered';
import { ResultView } from './ResultView';

async function renderResult(isCovered: boolean) {
  const environment = await renderWithServices(
    <ContentCoveredContext value={isCovered}>
      <ResultView status="success" amount="€45.00" title="Sent to Léa B." />
    </ContentCoveredContext>
  );
  await screen.findByText('Sent to Léa B.');
  return environment;
}

beforeEach(() => jest.clearAllMocks());

describe('ResultView', () => {
  it('announces the amount and the outcome', async () => {
    await renderResult(false);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      '€45.00. Sent to Léa B.'
    );
  });

  it('announces nothing under the lock screen', async () => {
    await renderResult(true);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('plays the haptic of its status', async () => {
    const { device } = await renderResult(false);

    expect(device.records.hapticEffects).toEqual(['success']);
  });
});
