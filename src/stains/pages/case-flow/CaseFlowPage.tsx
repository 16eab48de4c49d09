import { Screen } from '@/components/layout/Screen';
import type { RootPageProps } from '@/navigation/routes';
import { CaseLoader } from '@/stains/components/CaseLoader';
import type { CaseWithTimer } from '@/stains/hooks/cases/useCase';
import { useResumeCheck } from '@/stains/hooks/cases/useResumeCheck';
import { useStopCase } from '@/stains/hooks/cases/useStopCase';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { findStain, getGeneralStainId, getStain } from '@/stains/rules/stain.rule';
import { GuidePage } from '../guide/GuidePage';
import { ImmediateActionPage } from '../immediate-action/ImmediateActionPage';
import { ResultPage } from '../result/ResultPage';
import { ResumeCheckPage } from '../resume/ResumeCheckPage';
import { StopPage } from '../stop/StopPage';

function PageForCaseState({ stainCase, timer }: CaseWithTimer) {
  const content = useContent();
  const resumeCheck = useResumeCheck(stainCase, timer);
  const stopMutation = useStopCase();
  const { guide, outcome } = stainCase;
  // An app update may have removed the entry of a stored case.
  const stain =
    findStain(content, stainCase.stainId) ?? getStain(content, getGeneralStainId(stainCase.cause));
  // The stop advice does not wait for the write, and stays when the write fails.
  const stopReason = stopMutation.variables?.reason ?? stainCase.stopReason;
  const pageProps = { stainCase, stain };

  function stopCase(reason: StopReason, conditionId?: string) {
    // A retry from the Stop page repeats the failed write, including its stop condition.
    const isRetry = stopMutation.isError && stopMutation.variables.reason === reason;
    stopMutation.mutate(
      isRetry ? stopMutation.variables : { caseId: stainCase.id, reason, conditionId }
    );
  }

  function renderPage() {
    if (stopReason !== null) {
      return (
        <StopPage
          {...pageProps}
          reason={stopReason}
          hasSaveError={stopMutation.isError}
          onStop={stopCase}
        />
      );
    }
    if (outcome !== null) {
      return <ResultPage {...pageProps} outcome={outcome} />;
    }
    if (resumeCheck !== null) {
      return <ResumeCheckPage {...pageProps} check={resumeCheck} onStop={stopCase} />;
    }
    if (guide !== null) {
      return <GuidePage {...pageProps} guide={guide} timer={timer} onStop={stopCase} />;
    }
    return <ImmediateActionPage {...pageProps} onStop={stopCase} />;
  }

  return <Screen>{renderPage()}</Screen>;
}

/** Derives the page from the stored case, so that Back or an old reminder cannot reopen a guide. */
export function CaseFlowPage({ route }: RootPageProps<'CaseFlow'>) {
  const { caseId } = route.params;
  return (
    <CaseLoader caseId={caseId}>{data => <PageForCaseState key={caseId} {...data} />}</CaseLoader>
  );
}
