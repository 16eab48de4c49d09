import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ErrorNotice } from '@/components/common/Notice';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { ChooseFabricRow } from '@/stains/components/ChooseFabricRow';
import { HomeButton } from '@/stains/components/HomeButton';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { StopView } from '@/stains/components/StopView';
import { useLatestFailure } from '@/stains/hooks/useLatestFailure';
import type { Case } from '@/stains/interfaces/case.interface';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { canContinueStoppedCase } from '@/stains/rules/case-continuation.rule';
import { UndoStopButton } from './ui/UndoStopButton';

interface StopPageProps {
  stainCase: Case;
  stain: StainEntry;
  reason: StopReason;
  hasSaveError: boolean;
  onStop: (reason: StopReason) => void;
}

export function StopPage({ stainCase, stain, reason, hasSaveError, onStop }: StopPageProps) {
  const { t } = useTranslation();
  const { failureCount } = useLatestFailure();
  const mayDependOnFabric = reason === 'no_safe_guide' && !stainCase.humanExposure;
  return (
    <>
      <StopView
        stain={stain}
        stainCase={stainCase}
        reason={reason}
        onExposure={() => onStop('human_exposure')}
        notice={
          hasSaveError ? (
            <ErrorNotice title={t('common.notSaved')} text={t('unsaved.failedText')} />
          ) : (
            mayDependOnFabric && <ChooseFabricRow stainCase={stainCase} />
          )
        }
      />
      <ActionFooter>
        {hasSaveError && failureCount > 1 && <SaveErrorNotice />}
        {hasSaveError ? (
          <ActionButton label={t('unsaved.retry')} onPress={() => onStop(reason)} />
        ) : (
          <HomeButton />
        )}
        {canContinueStoppedCase(stainCase) && <UndoStopButton stoppedCaseId={stainCase.id} />}
      </ActionFooter>
    </>
  );
}
