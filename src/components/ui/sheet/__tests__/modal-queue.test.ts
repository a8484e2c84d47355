import { createModalQueue } from '../modal-queue';

const DELAY_MS = 100;

beforeEach(() => jest.useFakeTimers());

function setUpQueue() {
  const queue = createModalQueue(DELAY_MS);
  return {
    request: queue.getState().requestPresentation,
    getPresentedId: () => queue.getState().presentedId,
  };
}

describe('modal queue', () => {
  it('presents the first modal at once', () => {
    const { request, getPresentedId } = setUpQueue();

    request('menu');

    expect(getPresentedId()).toBe('menu');
  });

  it('presents the next modal only after the previous one has been dismissed', () => {
    const { request, getPresentedId } = setUpQueue();
    const closeMenu = request('menu');

    closeMenu();
    request('export');

    expect(getPresentedId()).toBeNull();
    jest.advanceTimersByTime(DELAY_MS);
    expect(getPresentedId()).toBe('export');
  });

  it('returns to the interrupted modal when the later one closes', () => {
    const { request, getPresentedId } = setUpQueue();
    request('note');
    const closeTransfer = request('transfer');
    jest.advanceTimersByTime(DELAY_MS);

    closeTransfer();
    jest.advanceTimersByTime(DELAY_MS);

    expect(getPresentedId()).toBe('note');
  });
});
