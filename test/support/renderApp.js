import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { AppShell } from '../../src/ui/AppShell';
import { RootProviders } from '../../src/ui/RootProviders';
import { registerCleanup } from './cleanup';

/** Waits until pending queries and the renders that they cause have finished. */
export function flushUpdates() {
  return act(() => new Promise((resolve) => setTimeout(resolve, 10)));
}

/** Renders the whole interface of `app` in a window of the given size, by default that of a phone. */
export async function renderApp(app, { width = 390, height = 844, fontScale = 1 } = {}) {
  const dimensions = { width, height, scale: 3, fontScale };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
  const view = render(
    <RootProviders settings={app.stores.settings} device={app.services.device}>
      <AppShell app={app} />
    </RootProviders>,
  );
  registerCleanup(() => view.unmount());
  await flushUpdates();
  await flushUpdates();
  return view;
}

/** Presses the last control with `role` and the accessible name `name`; a stacked sheet renders last. */
export async function pressControl(role, name) {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function selectMenuItem(name) {
  await pressButton('More');
  await pressButton(name);
}

/** Opens a screen by its title in the drawer. */
export async function openScreen(title) {
  const tabs = screen.getAllByRole('tab', { includeHiddenElements: true });
  fireEvent.press(tabs.find((tab) => tab.props.accessibilityLabel === title));
  await flushUpdates();
}
