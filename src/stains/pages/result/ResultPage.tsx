import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { useLanguage } from '@/i18n/useLanguage';
import { CaseHeader } from '@/stains/components/CaseHeader';
import { CleanerSummary } from '@/stains/components/CleanerSummary';
import { HomeButton } from '@/stains/components/HomeButton';
import { QueryFallback } from '@/stains/components/QueryFallback';
import { WarningNotices } from '@/stains/components/WarningNotices';
import { useEarlierAttempts } from '@/stains/hooks/cases/useEarlierAttempts';
import { useHasLaterAttempt } from '@/stains/hooks/cases/useHasLaterAttempt';
import { useOpenCasePage } from '@/stains/hooks/navigation/useOpenCasePage';
import type { Case, Outcome } from '@/stains/interfaces/case.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { isRinseOnlyGuide } from '@/stains/rules/guide-kind.rule';
import { getOutcomeAdvice } from '@/stains/rules/next-attempt.rule';
import { NextAttemptButton } from './ui/NextAttemptButton';
import { ResultHero } from './ui/ResultHero';

interface ResultPageProps {
  stainCase: Case;
  stain: StainEntry;
  outcome: Outcome;
}

interface ResultAdviceProps extends ResultPageProps {
  earlierAttempts: Case[];
}

function ResultAdvice({ stainCase, stain, outcome, earlierAttempts }: ResultAdviceProps) {
  const { t } = useTranslation();
  const openCaseDetail = useOpenCasePage('CaseDetail', stainCase.id);
  const stainTitle = stainCase.stainTitles[useLanguage()];
  const { next, hasIgnitionWarning } = getOutcomeAdvice(stainCase, earlierAttempts);
  // Only the latest attempt knows what is on the fabric now.
  const isLatestAttempt = useHasLaterAttempt(stainCase.id).data === false;
  const offersNextAttempt = next === 'next_attempt' && isLatestAttempt;
  const needsProfessional = next === 'professional' || next === 'stop';
  const wasRinseOnly = stainCase.guide !== null && isRinseOnlyGuide(stainCase.guide);

  return (
    <>
      <ScreenScroll
        hero={
          <ResultHero
            outcome={outcome}
            isLastAttempt={next === 'professional'}
            material={stainCase.material}
            blot={stain.blot}
          />
        }
      >
        {hasIgnitionWarning && <WarningNotices warnings={['dryer_ignition']} />}
        {wasRinseOnly && !needsProfessional && (
          <Notice tone="info" icon="water-outline" text={t('result.rinseOnly')} />
        )}
        {next !== 'none' && (
          <Notice tone="warning" icon="thermometer-outline" text={t('result.keepFromHeat')} />
        )}
        {needsProfessional && <CleanerSummary stainTitle={stainTitle} attempt={stainCase} />}
        <ListRow
          leading={<IconTile icon="camera-outline" />}
          title={t('result.addNote')}
          subtitle={t('note.private')}
          onPress={openCaseDetail}
        />
      </ScreenScroll>
      <ActionFooter>
        {offersNextAttempt && <NextAttemptButton stainCase={stainCase} />}
        <HomeButton variant={offersNextAttempt ? 'plain' : 'primary'} />
      </ActionFooter>
    </>
  );
}

/** The advice depends on the earlier attempts, so none is shown until they are loaded. */
export function ResultPage({ stainCase, stain, outcome }: ResultPageProps) {
  const { data: earlierAttempts, isError } = useEarlierAttempts(stainCase.previousCaseId);
  return (
    <>
      <CaseHeader
        aboveHero
        backVariant="close"
        stainTitles={stainCase.stainTitles}
        material={stainCase.material}
      />
      {earlierAttempts === undefined ? (
        <ScreenScroll>
          <QueryFallback isError={isError} />
        </ScreenScroll>
      ) : (
        <ResultAdvice
          stainCase={stainCase}
          stain={stain}
          outcome={outcome}
          earlierAttempts={earlierAttempts}
        />
      )}
    </>
  );
}
