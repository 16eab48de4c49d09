import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Notice } from '@/components/common/Notice';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { ImmediateActionView } from '@/stains/components/ImmediateActionView';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { usePauseCase } from '@/stains/hooks/cases/usePauseCase';
import { useStartGuide } from '@/stains/hooks/cases/useStartGuide';
import { useOpenTab } from '@/stains/hooks/navigation/useOpenTab';
import { useOpenTriage } from '@/stains/hooks/navigation/useOpenTriage';
import type { Case } from '@/stains/interfaces/case.interface';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { buildCorrectionOrigin } from '@/stains/rules/next-attempt.rule';
import { isFabricUnanswered } from '@/stains/rules/triage-draft.rule';

interface ImmediateActionPageProps {
  stainCase: Case;
  stain: StainEntry;
  onStop: (reason: StopReason) => void;
}

export function ImmediateActionPage({ stainCase, stain, onStop }: ImmediateActionPageProps) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const openTriage = useOpenTriage();
  const startMutation = useStartGuide();
  const pauseMutation = usePauseCase();
  return (
    <>
      <ImmediateActionView
        stainCase={stainCase}
        stain={stain}
        onExposure={() => onStop('human_exposure')}
        notice={
          isFabricUnanswered(stainCase.givenAnswers) && (
            <Notice tone="info" icon="shirt-outline" text={t('immediateAction.fabricMissing')} />
          )
        }
      />
      <ActionFooter>
        {(startMutation.isError || pauseMutation.isError) && <SaveErrorNotice />}
        <ActionButton
          label={t('immediateAction.start')}
          onPress={() => startMutation.mutate(stainCase.id)}
        />
        <View className="flex-row">
          <ActionButton
            variant="plain"
            size="small"
            label={t('immediateAction.changeAnswers')}
            onPress={() => openTriage(buildCorrectionOrigin(stainCase))}
            className="shrink grow"
          />
          <ActionButton
            variant="plain"
            size="small"
            label={t('immediateAction.pause')}
            onPress={() => pauseMutation.mutate(stainCase.id, { onSuccess: () => openTab('Home') })}
            className="shrink grow"
          />
        </View>
      </ActionFooter>
    </>
  );
}
