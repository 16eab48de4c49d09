import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { Panel } from '@/components/common/Panel';
import { SectionHeading } from '@/components/common/SectionHeading';
import { CareLabelHint } from '@/stains/components/CareLabelHint';
import { StepRow } from '@/stains/components/StepRow';
import { getStopTitle } from '@/stains/components/stop-labels';
import { WarningNotices } from '@/stains/components/WarningNotices';
import { useStopExplanation } from '@/stains/hooks/content/useStopExplanation';
import type { MaterialCode, StopReason } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageResult } from '@/stains/interfaces/triage.interface';
import { SupplyList } from './SupplyList';

function StopNotice({ stain, reason }: { stain: StainEntry; reason: StopReason }) {
  const { t } = useTranslation();
  const explanation = useStopExplanation(stain, reason);
  return (
    <Notice
      tone="danger"
      icon="hand-left-outline"
      title={getStopTitle(t, reason, stain)}
      text={explanation}
    />
  );
}

interface GuidePreviewProps {
  stain: StainEntry;
  material: MaterialCode;
  result: TriageResult;
}

export function GuidePreview({ stain, material, result }: GuidePreviewProps) {
  const { t } = useTranslation();
  if (result.kind === 'stop') {
    return <StopNotice stain={stain} reason={result.reason} />;
  }
  const { guide, warnings } = result;

  return (
    <>
      <SectionHeading title={t('entry.supplies')} />
      <SupplyList supplies={guide.supplies} />
      <SectionHeading title={t('entry.steps')} />
      <Notice tone="info" icon="information-circle-outline" text={t('entry.previewHint')} />
      <WarningNotices warnings={warnings} />
      <Panel key={guide.id} className="py-1">
        {guide.steps.map((step, index) => (
          <StepRow key={step.id} step={step} index={index} status="upcoming" />
        ))}
      </Panel>
      <CareLabelHint guide={guide} material={material} />
    </>
  );
}
