import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { TextPanel } from '@/components/common/TextPanel';
import { DeferredContent } from '@/components/layout/DeferredContent';
import { useLanguage } from '@/i18n/useLanguage';
import { AwayAdviceRow } from '@/stains/components/AwayAdviceRow';
import { CautionsPanel } from '@/stains/components/CautionsPanel';
import { ExposureNotice } from '@/stains/components/ExposureNotice';
import { ItemCautionNotice } from '@/stains/components/ItemCautionNotice';
import { LinkedStainRows } from '@/stains/components/LinkedStainRows';
import { SafetyPanel } from '@/stains/components/SafetyPanel';
import { UnknownStainRow } from '@/stains/components/UnknownStainRow';
import { useOpenStainObservations } from '@/stains/hooks/navigation/useOpenStainObservations';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageDraft, TriageResult } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { listLinkedStains } from '@/stains/rules/entry-links.rule';
import { getFirstAid, isHazard, UNKNOWN_STAIN_ID } from '@/stains/rules/stain.rule';
import { isDiscardOnly } from '@/stains/rules/stop-advice.rule';
import { getDraftFabric } from '@/stains/rules/triage-draft.rule';
import { GuidePreview } from './GuidePreview';
import { ImmediateActionCard } from './ImmediateActionCard';
import { ItemControl } from './ItemControl';
import { PreviewControls } from './PreviewControls';

interface EntryBodyProps {
  stain: StainEntry;
  choices: TriageDraft;
  /** choices with the default fabric. */
  previewDraft: TriageDraft;
  result: TriageResult;
  onChoicesChange: (choices: TriageDraft) => void;
  onCaseCreate: (caseId: string) => void;
}

function EntryBodyComponent({
  stain,
  choices,
  previewDraft,
  result,
  onChoicesChange,
  onCaseCreate,
}: EntryBodyProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const content = useContent();
  const openStainObservations = useOpenStainObservations(choices);
  const fabric = getDraftFabric(previewDraft);
  const firstAid = getFirstAid(content, stain, fabric.item);

  function updateChoices(change: Partial<TriageDraft>) {
    onChoicesChange({ ...choices, ...change });
  }

  return (
    <>
      {isHazard(stain) && <ExposureNotice />}
      <ImmediateActionCard firstAid={firstAid} fabric={fabric} stain={stain} />
      <AppText>{firstAid.advice[language]}</AppText>
      {result.kind === 'stop' && !isDiscardOnly(stain) && <ItemCautionNotice fabric={fabric} />}
      <LinkedStainRows stains={listLinkedStains(content, firstAid)} choices={choices} />
      {stain.id === UNKNOWN_STAIN_ID && <UnknownStainRow onPress={openStainObservations} />}
      <AwayAdviceRow stain={stain} draft={choices} onCaseCreate={onCaseCreate} />
      <ItemControl
        stainId={stain.id}
        item={fabric.item}
        onChange={item => updateChoices({ item })}
      />
      {!stain.stopCause && <PreviewControls previewDraft={previewDraft} onChange={updateChoices} />}
      <DeferredContent isDeferred={!stain.stopCause}>
        {!stain.stopCause && (
          <GuidePreview stain={stain} previewDraft={previewDraft} result={result} />
        )}
        <CautionsPanel
          title={t('immediateAction.avoid')}
          color="danger"
          cautions={firstAid.avoid}
        />
        <TextPanel title={t('immediateAction.expect')} text={firstAid.expectedOutcome[language]} />
        <SafetyPanel />
      </DeferredContent>
    </>
  );
}

/** Memoized, because the page re-renders when its header changes during a scroll. */
export const EntryBody = memo(EntryBodyComponent);
