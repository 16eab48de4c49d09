import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { ImmediateActionView } from '@/stains/components/ImmediateActionView';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { usePauseCase } from '@/stains/hooks/cases/usePauseCase';
import { useStartGuide } from '@/stains/hooks/cases/useStartGuide';
import { useOpenTab } from '@/stains/hooks/navigation/useOpenTab';
import type { Case } from '@/stains/interfaces/case.interface';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';

interface ImmediateActionPageProps {
  stainCase: Case;
  stain: StainEntry;
  onStop: (reason: StopReason) => void;
}

export function ImmediateActionPage({ stainCase, stain, onStop }: ImmediateActionPageProps) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const startMutation = useStartGuide();
  const pauseMutation = usePauseCase();
  return (
    <>
      <ImmediateActionView
        stain={stain}
        answers={stainCase}
        onExposure={() => onStop('human_exposure')}
      />
      <ActionFooter>
        {(startMutation.isError || pauseMutation.isError) && <SaveErrorNotice />}
        <ActionButton
          label={t('immediateAction.start')}
          onPress={() => startMutation.mutate(stainCase.id)}
        />
        <ActionButton
          variant="plain"
          size="small"
          label={t('immediateAction.pause')}
          onPress={() => pauseMutation.mutate(stainCase.id, { onSuccess: () => openTab('Home') })}
        />
      </ActionFooter>
    </>
  );
}
