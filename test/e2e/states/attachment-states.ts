import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { i18n } from '@/i18n/i18n';
import type { ScreenState } from './screen-state';

const NOTES = {
  en: 'Work shirt, left cuff. Buy cotton pads. ',
  ru: 'Рабочая рубашка, левый манжет. ',
};

export const ATTACHMENT_STATES: ScreenState[] = [
  {
    name: 'photo-source-sheet',
    query: 'sample=6',
    async reachState(app) {
      await app.openCaseDetail('coffee');
      await app.pressButton('photo.add');
    },
    expectedText: 'photo.private',
  },
  {
    name: 'photo-attached',
    query: 'sample=6',
    async reachState(app) {
      await app.openCaseDetail('coffee');
      await app.addPhoto();
    },
    expectedText: 'photo.replace',
  },
  {
    name: 'photo-full-screen',
    query: 'sample=6',
    async reachState(app) {
      await app.openCaseDetail('coffee');
      await app.addPhoto();
      await app.pressButton('photo.view');
    },
    expectedText: 'photo.label',
  },
  {
    name: 'photo-missing-file',
    query: 'sample=6&fault=photo_file',
    async reachState(app) {
      await app.openCaseDetail('coffee');
      await app.addPhoto();
    },
    expectedText: 'photo.missing',
  },
  {
    name: 'photo-permission-denied',
    query: 'sample=6&deny=photos',
    async reachState(app) {
      await app.openCaseDetail('coffee');
      await app.pressButton('photo.add');
      await app.pressRow('photo.sources.camera');
    },
    expectedText: 'common.openSettings',
  },
  {
    name: 'note-editing',
    query: 'sample=6',
    async reachState(app) {
      await app.openCaseDetail('coffee');
      await app.getControl('textbox', 'note.label').fill(NOTES[app.language]);
    },
    expectedText: 'note.saved',
  },
  {
    name: 'note-too-long',
    query: 'sample=6',
    async reachState(app) {
      await app.openCaseDetail('coffee');
      const note = NOTES[app.language].repeat(40).slice(0, MAX_NOTE_LENGTH + 25);
      await app.getControl('textbox', 'note.label').fill(note);
    },
    getExpectedElement: app =>
      app.page.getByText(i18n.t('note.tooLong', { count: 25, lng: app.language })),
  },
  {
    name: 'note-failed-write',
    query: 'sample=6&fault=write',
    async reachState(app) {
      await app.openCaseDetail('coffee');
      await app.getControl('textbox', 'note.label').fill(NOTES[app.language]);
    },
    expectedText: 'note.save',
  },
  {
    name: 'note-unsaved-sheet',
    query: 'sample=6&fault=write',
    async reachState(app) {
      await app.openCaseDetail('coffee');
      await app.getControl('textbox', 'note.label').fill(NOTES[app.language]);
      await app.pressButton('common.back');
    },
    expectedText: 'note.unsavedText',
  },
];
