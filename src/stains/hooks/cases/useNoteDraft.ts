import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import type { Case } from '@/stains/interfaces/case.interface';
import { useSaveNote } from './useSaveNote';

const AUTOSAVE_DELAY_MS = 1000;

export interface NoteDraft {
  text: string;
  isDirty: boolean;
  isSaved: boolean;
  hasSaveError: boolean;
  setText(text: string): void;
  /** Restores the stored note. */
  discardText(): void;
  /** Resolves to true when the stored note equals the text. Never rejects. */
  saveText(): Promise<boolean>;
}

/** Holds the typed note, and saves it after a pause in typing and on each AppState change. */
export function useNoteDraft(stainCase: Case): NoteDraft {
  const { mutateAsync, isError, data: saveResult } = useSaveNote();
  // Null while the stored note is shown.
  const [unsavedText, setUnsavedText] = useState<string | null>(null);
  const text = unsavedText ?? stainCase.note;
  const isDirty = unsavedText !== null;

  async function saveText(): Promise<boolean> {
    if (!isDirty) {
      return true;
    }
    // hasSaveError reports the rejection.
    const result = await mutateAsync({ caseId: stainCase.id, note: text }).catch(() => null);
    if (result === 'saved') {
      // Text that was typed during the write stays unsaved.
      setUnsavedText(latestText => (latestText === text ? null : latestText));
    }
    return result === 'saved';
  }
  const saveLatestText = useEffectEvent(saveText);

  useEffect(() => {
    const timeout = setTimeout(() => saveLatestText(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveLatestText());
    return () => subscription.remove();
  }, []);

  return {
    text,
    isDirty,
    isSaved: !isDirty && saveResult === 'saved',
    hasSaveError: isDirty && isError,
    setText: setUnsavedText,
    discardText: () => setUnsavedText(null),
    saveText,
  };
}
