import { Slot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { AppProviders } from '@/components/shell/app-providers';
import { SignedInProvider } from '@/hooks/signed-in-provider';

import { renderApp, type RenderAppOptions, type RenderedApp } from './render-app';

function SignedInLayout(): ReactElement {
  return (
    <AppProviders>
      <SignedInProvider fallback={null}>
        <Slot />
      </SignedInProvider>
    </AppProviders>
  );
}

/** Launches the app with one signed-in screen in place of its routes, which loads much less code. */
export function renderScreen(
  Screen: ComponentType,
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  return renderApp({
    ...options,
    routes: { _layout: SignedInLayout, index: Screen, ...options.routes },
  });
}
