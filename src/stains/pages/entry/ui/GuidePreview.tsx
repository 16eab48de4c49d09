import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ErrorNotice, Notice } from '@/components/common/Notice';
import { Panel } from '@/components/common/Panel';
import { SectionHeading } from '@/components/common/SectionHeading';
import { CareLabelHint } from '@/stains/components/CareLabelHint';
import { RemainingSteps } from '@/stains/components/RemainingSteps';
import { WarningNotices } from '@/stains/components/WarningNotices';
import { useStopText } from '@/stains/hooks/content/useStopText';
import { useShareGuide } from '@/stains/hooks/device/useShareGuide';
import { usePreferences } from '@/stains/hooks/preferences/usePreferences';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageDraft, TriageResult } from '@/stains/interfaces/triage.interface';
import { getDraftAnswers } from '@/stains/rules/triage-draft.rule';
import { listResidueWarnings } from '@/stains/rules/triage.rule';
import { SupplyList } from './SupplyList';

interface StopNoticeProps {
  stain: StainEntry;
  reason: StopReason;
  previewDraft: TriageDraft;
}

function StopNotice({ stain, reason, previewDraft }: StopNoticeProps) {
  const { title, explanation } = useStopText(stain, reason, previewDraft);
  return <Notice tone="danger" icon="hand-left-outline" title={title} text={explanation} />;
}

interface GuidePreviewProps {
  stain: StainEntry;
  previewDraft: TriageDraft;
  result: TriageResult;
}

export function GuidePreview({ stain, previewDraft, result }: GuidePreviewProps) {
  const { t } = useTranslation();
  const shareMutation = useShareGuide();
  const excludedAgents = usePreferences().data?.missingAgents ?? [];
  const answers = { ...getDraftAnswers(previewDraft), excludedAgents };
  if (result.kind === 'stop') {
    return (
      <>
        <StopNotice stain={stain} reason={result.reason} previewDraft={previewDraft} />
        <WarningNotices warnings={listResidueWarnings(stain, answers)} />
      </>
    );
  }
  const { guide, warnings } = result;

  return (
    <>
      <SectionHeading title={t('entry.supplies')} />
      <SupplyList guide={guide} />
      <SectionHeading title={t('entry.steps')} />
      <Notice tone="info" icon="information-circle-outline" text={t('entry.previewHint')} />
      <WarningNotices warnings={warnings} />
      <Panel className="py-1">
        <RemainingSteps steps={guide.steps} />
      </Panel>
      <CareLabelHint answers={answers} />
      <ActionButton
        variant="outline"
        icon="share-outline"
        label={t('share.guide')}
        onPress={() => shareMutation.mutate({ stain, draft: previewDraft, answers })}
      />
      {shareMutation.isError && <ErrorNotice text={t('share.failed')} />}
    </>
  );
}
