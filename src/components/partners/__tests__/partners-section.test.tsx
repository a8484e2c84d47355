import { FakeApiError } from '@dev/fake-server/route';
import { fillField, pressControl } from '@dev/testing/form-actions';
import { renderApp, type RenderAppOptions, type RenderedApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

import { PartnersSection } from '../partners-section';

function renderPartners(options: RenderAppOptions = {}): Promise<RenderedApp> {
  return renderApp({ routes: { index: PartnersSection }, ...options });
}

it('says beside the field that a code is invalid', async () => {
  const { server } = await renderPartners();
  server.injectFault('POST', '/partners', new FakeApiError(400, 'invalidPartnerCode'));

  await pressControl(/Enter a code/);
  await fillField('Partner code', 'AAAA');
  await pressControl('Send request');

  expect(screen.getByRole('alert')).toHaveTextContent(/wrong, used or expired/);
});

it('disables codes offline and says why', async () => {
  const app = await renderPartners();

  await app.setConnected(false);

  expect(screen.getByRole('button', { name: /Create a code/ })).toBeDisabled();
  expect(screen.getByText(/Needs a connection/)).toBeOnTheScreen();
});
