import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Platform } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';

function renderPressable(props: Partial<ComponentProps<typeof AppPressable>> = {}) {
  const onPress = jest.fn();
  render(<AppPressable aria-label="Control" onPress={onPress} {...props} />);
  return { control: screen.getByLabelText('Control'), onPress };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['no position', { timestamp: 1000 }],
  ['the position (0, 0)', { pageX: 0, pageY: 0, timestamp: 1000 }],
])('accepts consecutive activations with %s', (_description, nativeEvent) => {
  const { control, onPress } = renderPressable();

  fireEvent.press(control, { nativeEvent });
  fireEvent.press(control, { nativeEvent });

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a dropped tap does not restart the timeout', () => {
  const { control, onPress } = renderPressable();

  for (const timestamp of [1000, 1300, 1600]) {
    fireEvent.press(control, { nativeEvent: { pageX: 50, pageY: 50, timestamp } });
  }

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('drops the press that ends a drag', () => {
  const { control, onPress } = renderPressable();

  fireEvent(control, 'pressIn', { nativeEvent: { pageX: 200, pageY: 500, timestamp: 5000 } });
  fireEvent.press(control, { nativeEvent: { pageX: 200, pageY: 560, timestamp: 5300 } });

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  { role: 'radio', 'aria-checked': true },
  { role: 'checkbox', 'aria-checked': true },
  { role: 'button', 'aria-expanded': true },
  { role: 'tab', 'aria-selected': true },
] as const)('%j is a selected button with no other state on iOS', props => {
  const { control } = renderPressable(props);

  expect(control).toHaveProp('role', 'button');
  expect(control.props.accessibilityState).toEqual({ selected: true });
});

test('a switch keeps its role and state on iOS', () => {
  renderPressable({ role: 'switch', 'aria-checked': true });

  expect(screen.getByRole('switch')).toBeChecked();
});

test('a radio keeps its role and state on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  renderPressable({ role: 'radio', 'aria-checked': true });

  expect(screen.getByRole('radio')).toBeChecked();
});
