import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import type { CaseWithTimer } from '@/stains/hooks/cases/useCase';
import type { NoteDraft } from '@/stains/hooks/cases/useNoteDraft';
import { useResumeCheck } from '@/stains/hooks/cases/useResumeCheck';
import { useStartGuide } from '@/stains/hooks/cases/useStartGuide';
import { useOpenCasePage } from '@/stains/hooks/navigation/useOpenCasePage';
import { isFinalState } from '@/stains/rules/case-transition.rule';
import { UnsavedNoteSheet } from './UnsavedNoteSheet';

interface ContinueFooterProps extends CaseWithTimer {
  noteDraft: NoteDraft;
}

export function ContinueFooter({ stainCase, timer, noteDraft }: ContinueFooterProps) {
  const { t } = useTranslation();
  const startMutation = useStartGuide();
  const resumeCheck = useResumeCheck(stainCase, timer);
  const { id: caseId, state } = stainCase;
  const openCase = useOpenCasePage('CaseFlow', caseId);
  const [noteDecision, setNoteDecision] = useState<'pending' | 'discard' | null>(null);

  function continueCase() {
    if (state === 'paused' && resumeCheck === null) {
      startMutation.mutate(caseId, { onSuccess: openCase });
    } else {
      openCase();
    }
  }

  async function saveNoteAndContinue() {
    if (await noteDraft.saveText()) {
      continueCase();
    } else {
      setNoteDecision('pending');
    }
  }

  function discardNote() {
    noteDraft.discardText();
    setNoteDecision('discard');
  }

  // Waits for the render that clears the draft, so that UnsavedNoteGuard does not ask again.
  const continueAfterDiscard = useEffectEvent(continueCase);
  useEffect(() => {
    if (noteDecision === 'discard') {
      setNoteDecision(null);
      continueAfterDiscard();
    }
  }, [noteDecision]);

  return (
    <ActionFooter>
      {startMutation.isError && <SaveErrorNotice />}
      {isFinalState(state) ? (
        <ActionButton
          variant="outline"
          label={t('caseDetail.advice')}
          onPress={saveNoteAndContinue}
        />
      ) : (
        <ActionButton
          icon="play"
          label={t(state === 'triage' ? 'triage.submit' : 'caseDetail.resume')}
          onPress={saveNoteAndContinue}
        />
      )}
      <UnsavedNoteSheet
        visible={noteDecision === 'pending'}
        onDiscard={discardNote}
        onClose={() => setNoteDecision(null)}
      />
    </ActionFooter>
  );
}
