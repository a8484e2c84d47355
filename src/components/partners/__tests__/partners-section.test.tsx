import { FakeApiError } from '@dev/fake-server/route';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderScreen } from '@dev/testing/render-screen';
import { screen } from '@testing-library/react-native';

import { PartnersSection } from '../partners-section';

it('says beside the field that a code is invalid', async () => {
  const { server } = await renderScreen(PartnersSection);
  server.injectFault('POST', '/partners', new FakeApiError(400, 'invalidPartnerCode'));

  await pressControl(/Enter a code/);
  await enterText('Partner code', 'AAAA');
  await pressControl('Send request');

  expect(screen.getByRole('alert')).toHaveTextContent(/wrong, used or expired/);
});

it('disables codes offline and says why', async () => {
  const app = await renderScreen(PartnersSection);

  await app.setConnected(false);

  expect(screen.getByRole('button', { name: /Create a code/ })).toBeDisabled();
  expect(screen.getByText(/Needs a connection/)).toBeOnTheScreen();
});
