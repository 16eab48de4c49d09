import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { SectionHeading } from '@/components/common/SectionHeading';
import { TextPanel } from '@/components/common/TextPanel';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { useLanguage } from '@/i18n/useLanguage';
import { useStopText } from '@/stains/hooks/content/useStopText';
import type { Case } from '@/stains/interfaces/case.interface';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { isAwaitingTreatment } from '@/stains/rules/away-advice.rule';
import { listIgnitionWarnings } from '@/stains/rules/outcome-advice.rule';
import { getFirstAid, isHazard } from '@/stains/rules/stain.rule';
import { getStopAction, hasBleachingProduct, mayBeWetSeat } from '@/stains/rules/stop-action.rule';
import {
  getExposureStatus,
  isDamage,
  isDiscardOnly,
  isItemCautionRelevant,
} from '@/stains/rules/stop-advice.rule';
import { isToxicMixture } from '@/stains/rules/treated-products.rule';
import { AwayAdviceRow } from './AwayAdviceRow';
import { CaseHeader } from './CaseHeader';
import { CautionsPanel } from './CautionsPanel';
import { CleanerSummary } from './CleanerSummary';
import { ExposureButton } from './ExposureButton';
import { ExposureFirstAid } from './ExposureFirstAid';
import { ExposureNotice } from './ExposureNotice';
import { FailedTestNotice } from './FailedTestNotice';
import { ItemCautionNotice } from './ItemCautionNotice';
import { LinkedStainRows } from './LinkedStainRows';
import { StopActionCard } from './StopActionCard';
import { ToxicMixtureNotice } from './ToxicMixtureNotice';
import { WarningNotices } from './WarningNotices';

interface StopViewProps {
  stainCase: Case;
  stain: StainEntry;
  /** The latest reason, which may not be stored yet. */
  reason: StopReason;
  onExposure: () => void;
  /** Shown directly below the action. */
  notice?: ReactNode;
}

export function StopView({ stainCase, stain, reason, onExposure, notice }: StopViewProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { givenAnswers } = stainCase;
  const firstAid = getFirstAid(useContent(), stain, stainCase.item);
  const exposureStatus = getExposureStatus(stainCase, stain, reason);
  const isExposed = exposureStatus === 'confirmed';
  // A final case keeps its reason when an exposure is confirmed later.
  const stopReason = stainCase.stopReason ?? reason;
  const action = getStopAction(stainCase, stain, stopReason);
  const isStillBleaching = !isExposed && hasBleachingProduct(stainCase, stain);
  const { title, explanation, linkedStains } = useStopText(stain, stopReason, givenAnswers);
  const heading = isExposed ? t('stop.titles.human_exposure') : title;
  useAnnouncement(heading);

  return (
    <>
      <CaseHeader
        backVariant="close"
        stainTitles={stainCase.stainTitles}
        draft={givenAnswers}
        trailing={<ExposureButton onConfirm={onExposure} />}
      />
      {/* The key scrolls a confirmed exposure into view. */}
      <ScreenScroll key={exposureStatus}>
        {exposureStatus === 'possible' && <ExposureNotice />}
        <SectionHeading leading={<IconTile icon="hand-left" color="danger" />} title={heading} />
        {isExposed && <ExposureFirstAid />}
        {isToxicMixture(stain, stainCase.treatedProducts) && <ToxicMixtureNotice />}
        {action !== null && (
          <StopActionCard
            stainCase={stainCase}
            stain={stain}
            action={action}
            overline={t(
              isExposed && !isHazard(stain) ? 'stop.itemAction' : 'immediateAction.overline'
            )}
            isIllustrated={exposureStatus === 'none'}
          />
        )}
        {notice}
        {isStillBleaching && (
          <Notice tone="warning" icon="water-outline" text={t('stop.bleachingProduct')} />
        )}
        {mayBeWetSeat(stainCase, action) && (
          <Notice tone="warning" icon="car-outline" text={t('stop.wetSeat')} />
        )}
        <FailedTestNotice stainCase={stainCase} />
        <TextPanel title={t('stop.why')} text={explanation} />
        {!isDiscardOnly(stain) && isItemCautionRelevant(stainCase) && (
          <ItemCautionNotice fabric={stainCase} />
        )}
        <LinkedStainRows stains={linkedStains} choices={givenAnswers} />
        <WarningNotices warnings={listIgnitionWarnings(stainCase)} />
        {!isExposed && !isStillBleaching && isAwaitingTreatment(stainCase) && (
          <AwayAdviceRow stain={stain} draft={givenAnswers} caseId={stainCase.id} />
        )}
        {stain.stopCause ? (
          <TextPanel
            title={t('immediateAction.expect')}
            text={firstAid.expectedOutcome[language]}
          />
        ) : (
          <TextPanel title={t('immediateAction.about')} text={firstAid.advice[language]} />
        )}
        {!isDiscardOnly(stain) && (
          <CleanerSummary stainCase={stainCase} isDamage={isDamage(stain)} />
        )}
        <CautionsPanel
          title={t('immediateAction.avoid')}
          color="danger"
          cautions={firstAid.avoid}
        />
      </ScreenScroll>
    </>
  );
}
