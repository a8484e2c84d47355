import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal, type Role } from 'react-native';

import { advanceApp } from './render-app';

/** Longer than the gap that iOS needs between one sheet and the next. */
const SETTLE_MS = 200;

/** An open sheet covers the screen, so only its controls can be reached. */
function getReachableScope(): ReturnType<typeof within> {
  return within(screen.UNSAFE_queryByType(Modal) ?? screen.UNSAFE_root);
}

/** Presses the control with this accessible name and waits for the app to react. */
export async function pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
  await advanceApp(0, () => fireEvent.press(getReachableScope().getByRole(role, { name })));
  await advanceApp(SETTLE_MS);
}

export function enterText(label: string, text: string): Promise<void> {
  return advanceApp(0, () => fireEvent.changeText(getReachableScope().getByLabelText(label), text));
}
