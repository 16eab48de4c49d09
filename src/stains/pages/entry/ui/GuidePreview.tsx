import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { Panel } from '@/components/common/Panel';
import { SectionHeading } from '@/components/common/SectionHeading';
import { useLanguage } from '@/i18n/useLanguage';
import { CareLabelHint } from '@/stains/components/CareLabelHint';
import { StepRow } from '@/stains/components/StepRow';
import { getStopTitle } from '@/stains/components/stop-labels';
import { WarningNotices } from '@/stains/components/WarningNotices';
import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageResult } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { findStopExplanation } from '@/stains/rules/stop-advice.rule';
import { SupplyList } from './SupplyList';

interface GuidePreviewProps {
  stain: StainEntry;
  material: MaterialCode;
  result: TriageResult;
}

export function GuidePreview({ stain, material, result }: GuidePreviewProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const content = useContent();

  if (result.kind === 'stop') {
    const explanation = findStopExplanation(content, stain, result.reason);
    return (
      <Notice
        tone="danger"
        icon="hand-left-outline"
        title={getStopTitle(t, result.reason, stain)}
        text={explanation?.[language] ?? t(`stop.reasons.${result.reason}`)}
      />
    );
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
