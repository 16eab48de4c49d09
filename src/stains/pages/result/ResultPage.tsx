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
import { useEarlierRounds } from '@/stains/hooks/cases/useEarlierRounds';
import { useHasLaterRound } from '@/stains/hooks/cases/useHasLaterRound';
import { useOpenCasePage } from '@/stains/hooks/navigation/useOpenCasePage';
import type { Case, Outcome } from '@/stains/interfaces/case.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { isRinseOnlyGuide } from '@/stains/rules/guide-kind.rule';
import { getOutcomeAdvice } from '@/stains/rules/next-round.rule';
import { AnotherRoundButton } from './ui/AnotherRoundButton';
import { ResultHero } from './ui/ResultHero';

interface ResultPageProps {
  stainCase: Case;
  stain: StainEntry;
  outcome: Outcome;
}

interface ResultAdviceProps extends ResultPageProps {
  earlierRounds: Case[];
}

function ResultAdvice({ stainCase, stain, outcome, earlierRounds }: ResultAdviceProps) {
  const { t } = useTranslation();
  const openCaseDetail = useOpenCasePage('CaseDetail', stainCase.id);
  const stainTitle = stainCase.stainTitles[useLanguage()];
  const { next, warnsOfIgnition } = getOutcomeAdvice(stainCase, earlierRounds);
  // Only the latest round knows what is on the fabric now.
  const isLatestRound = useHasLaterRound(stainCase.id).data === false;
  const offersAnotherRound = next === 'another_round' && isLatestRound;
  const needsProfessional = next === 'professional' || next === 'stop';
  const wasRinseOnly = stainCase.guide !== null && isRinseOnlyGuide(stainCase.guide);

  return (
    <>
      <ScreenScroll
        hero={
          <ResultHero
            outcome={outcome}
            isFinalRound={next === 'professional'}
            material={stainCase.material}
            blot={stain.blot}
          />
        }
      >
        {warnsOfIgnition && <WarningNotices warnings={['dryer_ignition']} />}
        {wasRinseOnly && !needsProfessional && (
          <Notice tone="info" icon="water-outline" text={t('result.rinseOnly')} />
        )}
        {next !== 'none' && (
          <Notice tone="warning" icon="thermometer-outline" text={t('result.keepFromHeat')} />
        )}
        {needsProfessional && <CleanerSummary stainTitle={stainTitle} round={stainCase} />}
        <ListRow
          leading={<IconTile icon="camera-outline" />}
          title={t('result.addNote')}
          subtitle={t('note.private')}
          onPress={openCaseDetail}
        />
      </ScreenScroll>
      <ActionFooter>
        {offersAnotherRound && <AnotherRoundButton stainCase={stainCase} />}
        <HomeButton variant={offersAnotherRound ? 'plain' : 'primary'} />
      </ActionFooter>
    </>
  );
}

/** The advice depends on the earlier rounds, so none is shown until they are loaded. */
export function ResultPage({ stainCase, stain, outcome }: ResultPageProps) {
  const { data: earlierRounds, isError } = useEarlierRounds(stainCase.previousCaseId);
  return (
    <>
      <CaseHeader
        aboveHero
        backVariant="close"
        stainTitles={stainCase.stainTitles}
        material={stainCase.material}
      />
      {earlierRounds === undefined ? (
        <ScreenScroll>
          <QueryFallback isError={isError} />
        </ScreenScroll>
      ) : (
        <ResultAdvice
          stainCase={stainCase}
          stain={stain}
          outcome={outcome}
          earlierRounds={earlierRounds}
        />
      )}
    </>
  );
}
