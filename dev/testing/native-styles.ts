import { execFileSync } from 'node:child_process';

import { Platform, processColor, StyleSheet } from 'react-native';
import { registerCSS, screen, setupAllComponents } from 'react-native-css-interop/test';

/** Matches `inlineRem` in metro.config.js. */
const REM_POINTS = 16;

let stylesheet: string | undefined;

function compileStylesheet(): string {
  const args = [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'];
  const env = { ...process.env, NATIVEWIND_OS: Platform.OS };
  return execFileSync(process.execPath, args, { env, encoding: 'utf8', stdio: 'pipe' });
}

/** Resolves `className` to styles for the current test, as a device does and Jest otherwise skips. */
export function enableNativeStyles(): void {
  stylesheet ??= compileStylesheet();
  setupAllComponents();
  registerCSS(stylesheet, { inlineRem: REM_POINTS });
}

/** Lists the rendered texts whose theme color did not resolve to a color that a device can draw. */
export function listUncoloredTexts(): unknown[] {
  return screen
    .getAllByText(/\S/)
    .filter(({ props }) => processColor(StyleSheet.flatten(props.style)?.color) == null)
    .map(({ props }) => props.children);
}
