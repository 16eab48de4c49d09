import { fireEvent, screen } from '@testing-library/react-native';
import { findStoredCase, launchOnCaseDetail, launchOnGuide } from '../../support/app-cases';
import {
  advanceTimers,
  pressAndDismissSheet,
  finishGuide,
  getControl,
  pressButton,
  setAppState,
  typeText,
} from '../../support/app-driver';

const NOTE = 'Left cuff ☕ "blue"; DROP TABLE cases';

/** Unlike typeText, does not wait for the autosave. */
function typeNote(text: string) {
  fireEvent.changeText(screen.getByLabelText('Note'), text);
}

test('saves after a pause in typing', async () => {
  const services = await launchOnCaseDetail();

  await typeText('Note', NOTE);

  expect(await findStoredCase(services)).toMatchObject({ note: NOTE });
});

test('saves when the page is closed before the autosave', async () => {
  const services = await launchOnCaseDetail();

  typeNote(NOTE);
  fireEvent.press(getControl('button', 'Back'));
  await advanceTimers(0);

  expect(await findStoredCase(services)).toMatchObject({ note: NOTE });
});

test('closes the page once the note is saved', async () => {
  await launchOnCaseDetail();

  typeNote(NOTE);
  await pressButton('Back');

  expect(screen.getByText('Spilled something?')).toBeVisible();
});

test('saves when the app goes to the background', async () => {
  const services = await launchOnCaseDetail();

  typeNote(NOTE);
  await setAppState('background');

  expect(await findStoredCase(services)).toMatchObject({ note: NOTE });
});

test('saves before the photo picker opens', async () => {
  const services = await launchOnCaseDetail();
  let noteAtPickerLaunch: string | undefined;
  jest.spyOn(services.photoStorage, 'importPhoto').mockImplementation(async () => {
    noteAtPickerLaunch = (await findStoredCase(services))?.note;
    return { status: 'cancelled' };
  });
  await pressButton('Add a photo');

  typeNote(NOTE);
  await pressAndDismissSheet('Take a photo');

  expect(noteAtPickerLaunch).toBe(NOTE);
});

test('counts an emoji as one character', async () => {
  await launchOnCaseDetail();

  await typeText('Note', '🍷🍷');

  expect(screen.getByText('2 / 1,000')).toBeVisible();
});

describe('a 1 MB paste', () => {
  const PASTED_TEXT = 'x'.repeat(1_000_000);

  beforeEach(async () => {
    await launchOnCaseDetail();
    await typeText('Note', PASTED_TEXT);
  });

  test('is refused with the excess length', () => {
    expect(screen.getByText(/^The note is 999,000 characters too long/)).toBeVisible();
  });

  test('is not truncated', () => {
    expect(screen.getByLabelText('Note').props.value).toHaveLength(PASTED_TEXT.length);
  });

  test('is not discarded without a confirmation', async () => {
    await pressButton('Back');

    expect(screen.getByText('Your note is not saved')).toBeVisible();
  });

  test('makes the footer ask for a confirmation', async () => {
    await pressButton('Show first action');

    expect(screen.getByText('Your note is not saved')).toBeVisible();
  });

  test('can be discarded to continue the case', async () => {
    await pressButton('Show first action');

    await pressButton('Discard changes');

    expect(getControl('button', 'Start full guide')).toBeVisible();
  });

  test('does not keep a deleted case on screen', async () => {
    await pressButton('Delete case');
    await pressButton('Delete');

    expect(screen.getByText('Spilled something?')).toBeVisible();
  });

  test('can be discarded to leave the page', async () => {
    await pressButton('Back');

    await pressButton('Discard changes');

    expect(screen.getByText('Spilled something?')).toBeVisible();
  });
});

test('asks once when the footer returns to the previous page with an unsaved note', async () => {
  await launchOnGuide();
  await finishGuide('Removed');
  await pressButton('Add a photo or note');
  await typeText('Note', 'x'.repeat(1001));
  await pressButton('What to do now');

  await pressButton('Discard changes');

  expect(getControl('button', 'Add a photo or note')).toBeVisible();
});

test('keeps the text for a retry when the write fails', async () => {
  const services = await launchOnCaseDetail();
  jest
    .spyOn(services.repositories.cases, 'updateNote')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await typeText('Note', NOTE);

  await pressButton('Save note');

  expect(await findStoredCase(services)).toMatchObject({ note: NOTE });
});
