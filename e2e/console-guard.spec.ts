import { test } from './support/fixtures';

test.fail('an error in the browser console fails a test', async ({ openDevice }) => {
  const page = await openDevice();

  await page.evaluate(() => console.error('injected error'));
});
