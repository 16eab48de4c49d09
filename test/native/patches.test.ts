import { readFileSync } from 'node:fs';

test('the image-picker patch raises the deployment target of its resource bundle to 15.1', () => {
  const patch = readFileSync('patches/react-native-image-picker+8.3.0.patch', 'utf8');

  expect(patch).toMatch(/^\+\s+s\.platform\s+= :ios, "15\.1"$/m);
});
