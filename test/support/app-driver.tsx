import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Modal, Platform, type AppStateStatus } from 'react-native';
import { App } from '../../App';
import { createTestServices, type TestServices } from './test-services';

type ControlRole = 'button' | 'checkbox' | 'radio' | 'switch';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

// Importing this module puts the test file on fake timers and a controllable AppState.
beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Advances JavaScript timers. services.clock does not move with them. */
export function advanceTimers(milliseconds: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** React commits once per act call: the write, the page that it opens, then its queries. */
const COMMITS_PER_INTERACTION = 3;
const FRAME_MS = 17;
/** Covers the longest timer that follows an input: the autosave delay of a note. */
const SETTLE_DELAY_MS = 1000;

export async function waitUntilIdle(): Promise<void> {
  for (let commitIndex = 0; commitIndex < COMMITS_PER_INTERACTION; commitIndex += 1) {
    await advanceTimers(FRAME_MS);
  }
}

export async function advanceClock(services: TestServices, seconds: number): Promise<void> {
  services.fakes.clock.advanceSeconds(seconds);
  await advanceTimers(SETTLE_DELAY_MS);
  await waitUntilIdle();
}

export async function launchApp(services = createTestServices()): Promise<TestServices> {
  render(<App services={services} />);
  await waitUntilIdle();
  return services;
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  act(() => appStateListeners.forEach(listener => listener(state)));
  await waitUntilIdle();
}

/** Jest runs as iOS, where a radio or checkbox is a button with a selected state. */
export function queryControls(role: ControlRole, name?: string | RegExp) {
  if (Platform.OS === 'ios' && (role === 'radio' || role === 'checkbox')) {
    return screen
      .queryAllByRole('button', { name })
      .filter(button => button.props.accessibilityState.selected !== undefined);
  }
  return screen.queryAllByRole(role, { name });
}

/** The last match is the one in the open sheet, if there is one. */
export function getControl(role: ControlRole, name: string | RegExp) {
  const control = queryControls(role, name).at(-1);
  if (control === undefined) {
    throw new Error(`Control not found: role=${role}, name=${name}`);
  }
  return control;
}

/** The event has no position, so AppPressable never treats it as part of a double tap. */
export async function pressControl(role: ControlRole, name: string | RegExp): Promise<void> {
  fireEvent.press(getControl(role, name));
  await waitUntilIdle();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function pressText(text: string): Promise<void> {
  fireEvent.press(screen.getByText(text));
  await waitUntilIdle();
}

export async function typeText(fieldLabel: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  await advanceTimers(SETTLE_DELAY_MS);
  await waitUntilIdle();
}

export async function fillTriage(cause: string, material: string): Promise<void> {
  await pressButton('New stain');
  await pressControl('radio', cause);
  await pressControl('radio', material);
}

/** Opens Triage and chooses the search result stainTitle. */
export async function searchTriage(query: string, stainTitle: string): Promise<void> {
  await pressButton('New stain');
  await typeText('Search stains', query);
  await pressText(stainTitle);
}

/** Passes each spot test and reports the stain as gone until a button matches name. */
export async function advanceUntilButton(name: string | RegExp): Promise<void> {
  while (screen.queryByRole('button', { name }) === null) {
    await pressButton(/^(Start step 1|Next step|Finish|Passed|Yes, it’s gone)$/);
  }
}

export async function finishGuide(outcome: string): Promise<void> {
  await advanceUntilButton('Save and close case');
  await pressControl('radio', outcome);
  await pressButton('Save and close case');
}

/** Jest runs as iOS, where system UI opens on the sheet's onDismiss. The Modal mock has none. */
export async function pressAndDismissSheet(name: string): Promise<void> {
  const sheet = screen.UNSAFE_getAllByType(Modal).find(modal => modal.props.visible)!;
  fireEvent.press(getControl('button', name));
  act(() => sheet.props.onDismiss());
  await waitUntilIdle();
}
