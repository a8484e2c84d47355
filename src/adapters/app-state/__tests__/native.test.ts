import { AppState } from 'react-native';

import { nativeAppState } from '../native';

it('reports foreground and background, but not the inactive state of iOS', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  nativeAppState.subscribe(listener);

  for (const status of ['inactive', 'background', 'active'] as const)
    addEventListener.mock.lastCall?.[1](status);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
