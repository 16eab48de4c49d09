import { getColumnCount } from '@/helpers/column-count.helper';

test.each([
  { label: 'Cosmetic', windowWidth: 390, fontScale: 1, expectedCount: 4 },
  { label: 'Косметика', windowWidth: 320, fontScale: 1, expectedCount: 3 },
  { label: 'Косметика', windowWidth: 390, fontScale: 2, expectedCount: 2 },
  { label: 'Косметика', windowWidth: 150, fontScale: 2, expectedCount: 1 },
])(
  'fits $expectedCount columns of $label at $windowWidth dp and fontScale=$fontScale',
  ({ label, windowWidth, fontScale, expectedCount }) => {
    const options = { labels: ['Ink', label], maxColumnCount: 4, windowWidth, fontScale };

    expect(getColumnCount(options)).toBe(expectedCount);
  }
);
