import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { AppTextInput } from '@/components/common/AppTextInput';
import { Icon } from '@/components/common/Icon';
import { StepMarker } from '@/components/common/StepMarker';

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

test('lineHeight is just below an integer at a fractional font scale', () => {
  setFontScale(1.25);

  render(<AppText />);

  expect(screen.root).toHaveStyle({ fontSize: 20, lineHeight: 27.99 });
});

test('maxScale limits both fontSize and lineHeight', () => {
  setFontScale(3);

  render(<AppText size="title" />);

  expect(screen.root).toHaveStyle({ fontSize: 36, lineHeight: 44.99 });
});

test.each([
  { multiline: true, expectedStyle: { fontSize: 32, lineHeight: 43.99 } },
  { multiline: false, expectedStyle: { fontSize: 32 } },
])('a text input with multiline=$multiline is scaled', ({ multiline, expectedStyle }) => {
  setFontScale(2);

  render(<AppTextInput multiline={multiline} />);

  expect(screen.root).toHaveProp('style', expectedStyle);
});

test.each([
  ['AppText', <AppText />],
  ['AppTextInput', <AppTextInput />],
])('%s disables native font scaling', (_name, element) => {
  render(element);

  expect(screen.root).toHaveProp('allowFontScaling', false);
});

test.each([
  { fontScale: 1.25, expectedSize: 25 },
  { fontScale: 2, expectedSize: 30 },
])('an icon of size 20 is $expectedSize at fontScale=$fontScale', ({ fontScale, expectedSize }) => {
  setFontScale(fontScale);

  render(<Icon name="star" size={20} />);

  expect(screen.root).toHaveStyle({ fontSize: expectedSize });
});

test('a step number and its circle grow with the font scale', () => {
  setFontScale(2);

  render(<StepMarker stepNumber={1} status="current" />);

  expect(screen.root).toHaveStyle({ fontSize: 24, width: 42 });
});
