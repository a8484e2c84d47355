import { fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

import { advanceApp } from './render-app';

/** Longer than the gap that iOS needs between one sheet and the next. */
const SETTLE_MS = 200;

/** Presses the control with this accessible name and waits for the app to react. */
export async function pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
  await advanceApp(0, () => fireEvent.press(screen.getByRole(role, { name })));
  await advanceApp(SETTLE_MS);
}

export function enterText(label: string, text: string): Promise<void> {
  return advanceApp(0, () => fireEvent.changeText(screen.getByLabelText(label), text));
}
