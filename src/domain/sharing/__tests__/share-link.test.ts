import { getTimestamp } from '@dev/testing/builders/incident';

import { findShareToken, isSharingExpired } from '../share-link';

const TOKEN = 'k3J_9xQ-7mPz0aLw4RtYv8BnC2dEf6GhS1uI5oT0qWe';

describe('findShareToken', () => {
  it.each([
    `https://bugle.example/shared/${TOKEN}/report`,
    `bugle://shared/${TOKEN}`,
    `Live dashboard for 418 Alder Street: https://bugle.example/shared/${TOKEN}/report `,
  ])('finds the token in %s', (text) => {
    expect(findShareToken(text)).toBe(TOKEN);
  });

  it('finds none in another address', () => {
    expect(findShareToken('https://example.org/shared/photos')).toBeNull();
  });
});

describe('isSharingExpired', () => {
  it('becomes true 24 hours after the close', () => {
    const incident = { closedAt: getTimestamp(0) };
    const expiresAt = Date.parse(getTimestamp(24 * 60));

    expect([
      isSharingExpired(incident, expiresAt - 1),
      isSharingExpired(incident, expiresAt),
    ]).toEqual([false, true]);
  });
});
