import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { useScrollControl } from '@/components/hooks/useScrollControl';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { DeferredContent } from '@/components/layout/DeferredContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { BackButton } from '@/stains/components/BackButton';
import { ExposureButton } from '@/stains/components/ExposureButton';
import { useSubmitDraft } from '@/stains/hooks/triage/useSubmitDraft';
import { useContent } from '@/stains/providers/ContentProvider';
import { buildCaseInput } from '@/stains/rules/draft-submission.rule';
import { getExposureOverrides } from '@/stains/rules/triage-form.rule';
import {
  findOpenQuestion,
  reportMissingQuestion,
  useTriageDraftStore,
} from '@/stains/store/triage-draft.store';
import { CauseSection } from './ui/CauseSection';
import { ConditionSection } from './ui/ConditionSection';
import { DraftSummary } from './ui/DraftSummary';
import { FabricDetails } from './ui/FabricDetails';
import { FabricSection } from './ui/FabricSection';
import { ItemSection } from './ui/ItemSection';
import { QuestionAnchor } from './ui/QuestionAnchor';

/** Subscribes to no answer, so that an answer re-renders only the fields that show it. */
export function TriagePage() {
  const { t } = useTranslation();
  const content = useContent();
  const caseId = useTriageDraftStore(state => state.caseId);
  const startsWithCauseGrid = useTriageDraftStore(state => !state.origin.prefill?.stainId);
  const attemptNumber = useTriageDraftStore(
    state => buildCaseInput(content, state).history.attemptNumber
  );
  const { submitDraft } = useSubmitDraft();
  const { scrollRef, scrollToChild } = useScrollControl();

  function handleSubmit() {
    Keyboard.dismiss();
    const openQuestion = findOpenQuestion(content, useTriageDraftStore.getState());
    if (openQuestion === null) {
      submitDraft();
    } else {
      reportMissingQuestion(openQuestion);
    }
  }

  function submitExposure() {
    const { pendingSearch } = useTriageDraftStore.getState();
    submitDraft(getExposureOverrides(pendingSearch?.namedStains ?? []));
  }

  return (
    <Screen>
      <ScreenHeader
        leading={<BackButton variant="close" />}
        title={attemptNumber > 1 ? t('history.attempt', { attemptNumber }) : t('common.newStain')}
        trailing={<ExposureButton onConfirm={submitExposure} />}
      />
      <ScreenScroll key={caseId} ref={scrollRef}>
        <QuestionAnchor question="cause" onScrollRequest={scrollToChild}>
          <CauseSection />
        </QuestionAnchor>
        <DeferredContent isDeferred={startsWithCauseGrid}>
          <ItemSection />
          <QuestionAnchor question="material" onScrollRequest={scrollToChild}>
            <FabricSection />
            <FabricDetails />
          </QuestionAnchor>
          <QuestionAnchor question="treated" onScrollRequest={scrollToChild}>
            <ConditionSection />
          </QuestionAnchor>
        </DeferredContent>
      </ScreenScroll>
      <ActionFooter>
        <DraftSummary />
        <ActionButton label={t('triage.submit')} onPress={handleSubmit} />
      </ActionFooter>
    </Screen>
  );
}
