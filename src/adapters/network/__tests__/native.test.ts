import NetInfo from '@react-native-community/netinfo';

import { createNativeNetwork } from '../native';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function listNotifications(states: { type: string; isConnected: boolean | null }[]): boolean[] {
  const notifications: boolean[] = [];
  createNativeNetwork().subscribe((isConnected) => notifications.push(isConnected));
  const emitState: jest.Mock = jest.fn(jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]);
  states.forEach((state) => emitState(state));
  return notifications;
}

const WIFI = { type: 'wifi', isConnected: true };

describe('native network', () => {
  it('ignores the initial state and changes within one interface', () => {
    expect(listNotifications([WIFI, WIFI])).toEqual([]);
  });

  it('reports losing, gaining and switching the interface', () => {
    const states = [
      WIFI,
      { type: 'none', isConnected: false },
      { type: 'cellular', isConnected: true },
      WIFI,
    ];

    expect(listNotifications(states)).toEqual([false, true, true]);
  });

  it('does not take an unknown state for offline', () => {
    expect(listNotifications([WIFI, { type: 'unknown', isConnected: null }])).toEqual([true]);
  });

  it("turns off the library's probe of a third-party host", () => {
    createNativeNetwork();

    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });
});
