import { AppState, Platform, type AppStateStatus } from 'react-native';
import { createLifecycle } from './lifecycle';

function startLifecycle(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const lifecycle = createLifecycle();
  const statuses: string[] = [];
  lifecycle.subscribe((status) => statuses.push(status));
  const changeState = (state: AppStateStatus) =>
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
  return { lifecycle, statuses, changeState };
}

it('reports the background and the return from it', () => {
  const { statuses, changeState } = startLifecycle('android');

  changeState('background');
  changeState('active');

  expect(statuses).toEqual(['background', 'active']);
});

it("reports inactive while Android shows the app's own picker", async () => {
  const { lifecycle, statuses, changeState } = startLifecycle('android');

  await lifecycle.runWithSystemUi(async () => changeState('background'));

  expect(statuses).toEqual(['inactive']);
});

it('reports the background when an iOS user leaves during a prompt', async () => {
  const { lifecycle, statuses, changeState } = startLifecycle('ios');

  await lifecycle.runWithSystemUi(async () => changeState('background'));

  expect(statuses).toEqual(['background']);
});

it('reports the background again after a picker has failed', async () => {
  const { lifecycle, changeState } = startLifecycle('android');
  await lifecycle
    .runWithSystemUi(() => Promise.reject(new Error('picker failed')))
    .catch(() => undefined);

  changeState('background');

  expect(lifecycle.getStatus()).toBe('background');
});
