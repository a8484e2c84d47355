import { fireEvent, screen } from '@testing-library/react-native';

import { advanceApp } from './render-app';

type PressableRole = 'button' | 'checkbox' | 'radio' | 'switch';

/** Presses the control and waits for validation and uploads. Of several, it takes the last shown. */
export async function pressControl(
  name: string | RegExp,
  role: PressableRole = 'button',
): Promise<void> {
  const [control] = (await screen.findAllByRole(role, { name })).slice(-1);
  await advanceApp(0, () => control && fireEvent.press(control));
}

export async function fillField(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await advanceApp(0, () => fireEvent.changeText(input, text));
}
