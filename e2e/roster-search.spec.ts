import { seedLargeRoster } from '@dev/bench/support/large-roster';

import { expect, test } from './support/fixtures';
import { openSection } from './support/settings';

test('a search that is typed over a scrolled roster keeps every character', async ({
  admin,
  openDevice,
}) => {
  await seedLargeRoster(admin, 20, 1);
  const page = await openDevice({ session: admin, path: '/settings' });
  await openSection(page, 'Roster');
  await page.getByText('Member 12', { exact: true }).scrollIntoViewIfNeeded();
  const input = page.getByRole('textbox', { name: 'Search name or rank' });

  await input.pressSequentially('member 15', { delay: 50 });

  await expect(input).toHaveValue('member 15');
});
