import { createFakeLogger } from '../fakes/fake-logger';

function formatEntry(error: unknown): string {
  const logger = createFakeLogger();
  logger.logError('saveNote', error);
  return logger.entries[0];
}

test('writes the source, name, message and stack frames', () => {
  expect(formatEntry(new TypeError('disk I/O error'))).toMatch(
    /^\[Unblot\] saveNote: TypeError: disk I\/O error\n\s+at .*logger\.test\.ts/
  );
});

test.each([
  "ENOENT: no such file, open '/data/user/0/app.unblot/files/photos/secret.JPEG'",
  'File was not deleted: path=/var/mobile/Documents/photos/secret',
  'Unable to load file:///tmp/secret',
  'Permission denial: content://media/external/images/secret',
  'The file “secret.heic” couldn’t be opened.',
  'Failed to load data:image/jpeg;base64,secret',
])('redacts the file in "%s"', message => {
  expect(formatEntry(new Error(message))).not.toContain('secret');
});

test.each([
  ['a property of an error', Object.assign(new Error('Failed'), { parameters: ['secret'] })],
  ['a thrown object', { note: 'secret' }],
  ['a thrown string', 'secret'],
])('does not print %s', (_description, error) => {
  expect(formatEntry(error)).not.toContain('secret');
});
