import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp } from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Keyboard, Modal, ScrollView, TextInput } from 'react-native';

import { AppProviders } from '@/components/shell/app-providers';
import { Button } from '@/components/ui/button';
import { Input } from '@/components/ui/input';

import { Sheet } from '..';

function NoteSheet() {
  const [isOpen, setIsOpen] = useState(true);
  const [isInnerOpen, setIsInnerOpen] = useState(false);
  const [text, setText] = useState('');
  return (
    <Sheet isOpen={isOpen} title="Outer" isDirty={text !== ''} onClose={() => setIsOpen(false)}>
      <Input label="Text" value={text} onChangeText={setText} />
      <Button label="Open inner" onPress={() => setIsInnerOpen(true)} />
      <Sheet isOpen={isInnerOpen} title="Inner" onClose={() => setIsInnerOpen(false)} />
    </Sheet>
  );
}

function SheetScreen() {
  return (
    <AppProviders>
      <NoteSheet />
    </AppProviders>
  );
}

function renderSheet() {
  return renderApp({ routes: { index: SheetScreen } });
}

function pressAndroidBack() {
  return advanceApp(0, () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
}

describe('Sheet', () => {
  it('closes on Android Back', async () => {
    await renderSheet();

    await pressAndroidBack();

    expect(screen.queryByText('Outer')).not.toBeOnTheScreen();
  });

  it('scrolls to the focused input when the keyboard has shrunk the sheet', async () => {
    await renderSheet();
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    const input = screen.UNSAFE_getByType(TextInput).instance;
    input.measureLayout = jest.fn((_content, onMeasured) => onMeasured(0, 400, 300, 52));
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input);
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } });

    await advanceApp(0, () => DeviceEventEmitter.emit('keyboardDidShow', {}));

    expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 280 });
  });

  it('keeps typed text when the user declines to discard it', async () => {
    await renderSheet();
    await enterText('Text', 'Smoke showing');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Smoke showing');
  });

  it('closes when the user discards typed text', async () => {
    await renderSheet();
    await enterText('Text', 'Smoke showing');

    await pressAndroidBack();
    await pressControl('Discard');

    expect(screen.queryByText('Outer')).not.toBeOnTheScreen();
  });

  it('opens a nested sheet in the same native modal', async () => {
    await renderSheet();

    await pressControl('Open inner');

    expect(screen.getByText('Inner')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('dismisses the keyboard of the covered sheet when a nested sheet opens', async () => {
    await renderSheet();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressControl('Open inner');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('closes only the nested sheet on Android Back', async () => {
    await renderSheet();
    await pressControl('Open inner');

    await pressAndroidBack();

    expect(screen.queryByText('Inner')).not.toBeOnTheScreen();
    expect(screen.getByText('Outer')).toBeOnTheScreen();
  });
});
