import { isDoubleTap } from '@/helpers/double-tap.helper';

test.each([
  { elapsedMs: 0, distance: 0, expected: true },
  { elapsedMs: 399, distance: 24, expected: true },
  { elapsedMs: 400, distance: 0, expected: false },
  { elapsedMs: 50, distance: 25, expected: false },
  { elapsedMs: -1, distance: 0, expected: false },
])(
  'isDoubleTap is $expected for elapsedMs=$elapsedMs and distance=$distance',
  ({ elapsedMs, distance, expected }) => {
    const firstTap = { pageX: 100, pageY: 100, timestamp: 5000 };
    const secondTap = { pageX: 100, pageY: 100 + distance, timestamp: 5000 + elapsedMs };

    expect(isDoubleTap(firstTap, secondTap)).toBe(expected);
  }
);
