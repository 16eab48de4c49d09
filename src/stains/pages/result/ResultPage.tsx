import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { CaseHeader } from '@/stains/components/CaseHeader';
import { ChooseFabricRow } from '@/stains/components/ChooseFabricRow';
import { CleanerSummary } from '@/stains/components/CleanerSummary';
import { FailedTestNotice } from '@/stains/components/FailedTestNotice';
import { ItemCautionNotice } from '@/stains/components/ItemCautionNotice';
import { WarningNotices } from '@/stains/components/WarningNotices';
import { useNextCaseId } from '@/stains/hooks/cases/useNextCaseId';
import { useOpenCasePage } from '@/stains/hooks/navigation/useOpenCasePage';
import type { Case, Outcome } from '@/stains/interfaces/case.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { mayBeTumbleDried } from '@/stains/rules/case-log.rule';
import { getOutcomeAdvice } from '@/stains/rules/outcome-advice.rule';
import { getItemGroup, isItemCautionRelevant } from '@/stains/rules/stop-advice.rule';
import { ProductsToBuy } from './ui/ProductsToBuy';
import { ResultFooter } from './ui/ResultFooter';
import { ResultHero } from './ui/ResultHero';

interface ResultPageProps {
  stainCase: Case;
  stain: StainEntry;
  outcome: Outcome;
}

export function ResultPage({ stainCase, stain, outcome }: ResultPageProps) {
  const { t } = useTranslation();
  const content = useContent();
  const openCaseDetail = useOpenCasePage('CaseDetail', stainCase.id);
  const { data: nextCaseId } = useNextCaseId(stainCase.id);
  const advice = useMemo(() => getOutcomeAdvice(content, stainCase), [content, stainCase]);
  const { next, agentsToBuy, residueRemoval } = advice;
  const residueAdvice =
    residueRemoval === 'wash' && next === 'next_attempt' ? 'washBeforeNextAttempt' : residueRemoval;
  const heatAdvice = mayBeTumbleDried(stainCase) ? 'afterDryer' : getItemGroup(stainCase.item);

  return (
    <>
      <CaseHeader
        aboveHero
        backVariant="close"
        stainTitles={stainCase.stainTitles}
        draft={stainCase.givenAnswers}
      />
      <ScreenScroll
        hero={<ResultHero outcome={outcome} advice={advice} fabric={stainCase} blot={stain.blot} />}
      >
        <WarningNotices warnings={advice.warnings} />
        {residueAdvice !== null && (
          <Notice
            tone="info"
            icon="water-outline"
            text={t(`result.residueRemoval.${residueAdvice}`)}
          />
        )}
        {agentsToBuy.length > 0 && <ProductsToBuy agents={agentsToBuy} />}
        {next !== 'none' && next !== 'stop' && nextCaseId === null && (
          <ChooseFabricRow stainCase={stainCase} />
        )}
        {next !== 'none' && (
          <Notice
            tone="warning"
            icon="thermometer-outline"
            text={t(
              `result.keepFromHeat.${advice.warnings.length > 0 ? 'afterDryerWarning' : heatAdvice}`
            )}
          />
        )}
        {advice.mayWickBack && (
          <Notice tone="info" icon="eye-outline" text={t('result.wickBack')} />
        )}
        <FailedTestNotice stainCase={stainCase} />
        {advice.needsProfessional && isItemCautionRelevant(stainCase) && (
          <ItemCautionNotice fabric={stainCase} />
        )}
        {advice.needsProfessional && <CleanerSummary stainCase={stainCase} />}
        <ListRow
          leading={<IconTile icon="camera-outline" />}
          title={t('result.addNote')}
          subtitle={t('note.private')}
          onPress={openCaseDetail}
        />
      </ScreenScroll>
      <ResultFooter stainCase={stainCase} advice={advice} />
    </>
  );
}
