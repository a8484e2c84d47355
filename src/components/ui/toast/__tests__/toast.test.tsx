import { pressControl } from '@dev/testing/interactions';
import { advanceApp, type RenderedApp } from '@dev/testing/render-app';
import { renderScreen } from '@dev/testing/render-screen';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { Toast } from '@/stores/toast-store';

function SheetScreen() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Details" onClose={() => setIsOpen(false)} />
    </>
  );
}

function showToast({ runtime }: RenderedApp, tone: Toast['tone']): Promise<void> {
  return advanceApp(0, () => runtime.toastStore.getState().showToast({ message: 'Result', tone }));
}

it('hides an earlier confirmation while a sheet is open', async () => {
  const app = await renderScreen(SheetScreen);
  await showToast(app, 'neutral');

  await pressControl('Open');

  expect(screen.queryByText('Result')).not.toBeOnTheScreen();
});

it('keeps an earlier failure visible over a sheet', async () => {
  const app = await renderScreen(SheetScreen);
  await showToast(app, 'danger');

  await pressControl('Open');

  expect(screen.getByText('Result')).toBeOnTheScreen();
});

it('shows a confirmation over the sheet that was open', async () => {
  const app = await renderScreen(SheetScreen);
  await pressControl('Open');

  await showToast(app, 'neutral');

  expect(screen.getByText('Result')).toBeOnTheScreen();
});
