import { buildInventoryItem, buildPartner } from '@dev/testing/builders/settings';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderScreen } from '@dev/testing/render-screen';
import { screen } from '@testing-library/react-native';

import { InventorySection } from '../inventory-section';

it('shares an item with a confirmed partner only', async () => {
  const partner = buildPartner();
  const requester = buildPartner({ name: 'Oak Hill Fire', status: 'awaitingOurConfirmation' });
  const { server } = await renderScreen(InventorySection, {
    settings: { inventoryItems: [buildInventoryItem()], partners: [partner, requester] },
  });

  await pressControl(/Class A foam/);
  expect(screen.queryByRole('checkbox', { name: 'Oak Hill Fire' })).toBeNull();
  await pressControl('Fairview Fire', 'checkbox');
  await pressControl('Save');

  expect(server.database.settings.inventoryItems).toMatchObject([
    { sharedWithDepartmentIds: [partner.departmentId] },
  ]);
});

it("shows a partner's item with no way to edit it", async () => {
  const partner = buildPartner();
  const partnerItem = {
    id: partner.id,
    departmentId: partner.departmentId,
    name: 'Rescue boat',
    qty: 1,
  };

  await renderScreen(InventorySection, {
    settings: { partners: [partner], partnerItems: [partnerItem] },
  });

  expect(screen.getByText('Rescue boat')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Rescue boat/ })).toBeNull();
});

it('keeps a fractional quantity and says why it is invalid', async () => {
  await renderScreen(InventorySection, { settings: { inventoryItems: [buildInventoryItem()] } });

  await pressControl(/Class A foam/);
  await enterText('Quantity', '2.5');
  await pressControl('Save');

  expect(screen.getByText('Enter a whole number from 0 to 999,999.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2.5');
});

it('deletes an item after confirmation', async () => {
  const { server } = await renderScreen(InventorySection, {
    settings: { inventoryItems: [buildInventoryItem()] },
  });

  await pressControl(/Class A foam/);
  await pressControl('Delete');
  await pressControl('Delete');

  expect(server.database.settings.inventoryItems).toEqual([]);
});
