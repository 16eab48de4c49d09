import { fireEvent } from '@testing-library/react-native';
import * as pressableModule from '@/components/common/AppPressable';
import {
  fillTriage,
  getControl,
  launchApp,
  pressButton,
  pressControl,
  queryControls,
  waitUntilIdle,
} from '../../support/app-driver';

beforeEach(() => launchApp());

describe('after a cause tile is pressed', () => {
  beforeEach(async () => {
    await pressButton('New stain');
    await pressControl('radio', 'Drink');
  });

  test('collapses the other causes', () => {
    expect(queryControls('radio', 'Food')).toEqual([]);
  });

  test('keeps the specific stains visible after one is selected', async () => {
    await pressControl('radio', 'Coffee');

    expect(getControl('radio', 'Coffee')).toBeSelected();
  });

  test('hides the specific stains once the fabric is answered', async () => {
    await pressControl('radio', 'Cotton');

    expect(queryControls('radio', 'Coffee')).toEqual([]);
  });

  test('keeps the specific stain when its cause is pressed again', async () => {
    await pressControl('radio', 'Coffee');
    await pressButton(/Change the stain/);

    await pressControl('radio', 'Drink');

    expect(getControl('radio', 'Coffee')).toBeSelected();
  });
});

describe('after a fabric tile is pressed', () => {
  beforeEach(() => fillTriage('Drink', 'Cotton'));

  test('collapses the other fabrics', () => {
    expect(queryControls('radio', 'Linen')).toEqual([]);
  });

  test('keeps the optional answers visible', () => {
    expect(getControl('radio', 'White')).toBeVisible();
    expect(getControl('switch', 'Dry-clean only')).toBeVisible();
    expect(getControl('switch', 'Delicate')).toBeVisible();
  });
});

test('opens with the cause collapsed when it comes from an entry', async () => {
  await pressButton(/^Coffee/);

  await pressButton('Start case from this');

  expect(getControl('button', 'Coffee. Change the stain')).toBeVisible();
});

test('drops the second tap of a double tap on the answer that moves to its position', async () => {
  await pressButton('New stain');
  const position = { pageX: 60, pageY: 400 };

  fireEvent.press(getControl('radio', 'Cotton'), { nativeEvent: { ...position, timestamp: 1000 } });
  await waitUntilIdle();
  fireEvent.press(getControl('switch', 'Delicate'), {
    nativeEvent: { ...position, timestamp: 1200 },
  });

  expect(getControl('switch', 'Delicate')).not.toBeChecked();
});

test.each([
  ['radio', 'Drink'],
  ['radio', 'Sofa, car seat'],
  ['radio', 'Cotton'],
  ['radio', 'White'],
  ['radio', 'Old'],
  ['switch', 'Delicate'],
] as const)(
  'the %s "%s" renders at most 0.2 times the controls of opening Triage',
  async (role, name) => {
    const renderControl = jest.spyOn(pressableModule, 'AppPressable');
    await pressButton('New stain');
    const openingRenderCount = renderControl.mock.calls.length;
    renderControl.mockClear();

    await pressControl(role, name);

    expect(renderControl.mock.calls.length / openingRenderCount).toBeLessThanOrEqual(0.2);
  }
);
