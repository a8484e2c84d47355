import { createTestAppState } from '@dev/testing/adapters/app-state';
import { createTestClock } from '@dev/testing/adapters/clock';
import { createTestStorage } from '@dev/testing/adapters/storage';

import { createVersionedStorage } from '../../storage/versioned-storage';
import { createServerClock, type ServerClock } from '../server-clock';
import { createTicker } from '../ticker';

function createClock(): ServerClock {
  return createServerClock(createTestClock(), createVersionedStorage(createTestStorage()));
}

beforeEach(() => jest.useFakeTimers({ now: 1_000_000 }));

describe('server clock', () => {
  it('follows the server when the device is behind', () => {
    const clock = createClock();

    clock.addSample({ sentAt: 999_900, serverTime: 1_600_000 });

    expect(clock.getTime()).toBe(1_600_000);
  });

  it('follows the server to within the round trip when the device is ahead', () => {
    const clock = createClock();

    clock.addSample({ sentAt: 999_900, serverTime: 400_000 });

    expect(clock.getTime()).toBe(400_100);
  });

  it('is not set back by a response that waited while the app was suspended', () => {
    const clock = createClock();

    clock.addSample({ sentAt: 100_000, serverTime: 120_000 });

    expect(clock.getTime()).toBe(1_000_000);
  });
});

describe('ticker', () => {
  it('serves every subscriber from one interval, and stops with the last', () => {
    const ticker = createTicker(createClock(), createTestAppState());

    const unsubscribers = [jest.fn(), jest.fn(), jest.fn()].map(ticker.subscribe);
    expect(jest.getTimerCount()).toBe(1);

    unsubscribers.forEach((unsubscribe) => unsubscribe());
    expect(jest.getTimerCount()).toBe(0);
  });

  it('reads the clock again on resume', () => {
    const appState = createTestAppState();
    const ticker = createTicker(createClock(), appState);
    ticker.subscribe(jest.fn());
    jest.setSystemTime(1_900_000);

    appState.setForeground(true);

    expect(ticker.getState()).toBe(1_900_000);
  });
});
