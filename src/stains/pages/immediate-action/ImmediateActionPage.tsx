import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { ChooseFabricRow } from '@/stains/components/ChooseFabricRow';
import { ImmediateActionView } from '@/stains/components/ImmediateActionView';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { usePauseCase } from '@/stains/hooks/cases/usePauseCase';
import { useStartGuide } from '@/stains/hooks/cases/useStartGuide';
import { useOpenTab } from '@/stains/hooks/navigation/useOpenTab';
import { useOpenTriage } from '@/stains/hooks/navigation/useOpenTriage';
import type { Case } from '@/stains/interfaces/case.interface';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { needsTriage } from '@/stains/rules/case-log.rule';
import { buildCorrectionOrigin } from '@/stains/rules/next-attempt.rule';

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
  const openAnswers = () => openTriage(buildCorrectionOrigin(stainCase));
  return (
    <>
      <ImmediateActionView
        stainCase={stainCase}
        stain={stain}
        onExposure={() => onStop('human_exposure')}
        notice={<ChooseFabricRow stainCase={stainCase} />}
      />
      {needsTriage(stainCase) ? (
        <ActionFooter>
          <ActionButton label={t('immediateAction.answerQuestions')} onPress={openAnswers} />
        </ActionFooter>
      ) : (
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
              onPress={openAnswers}
              className="shrink grow"
            />
            <ActionButton
              variant="plain"
              size="small"
              label={t('immediateAction.pause')}
              onPress={() =>
                pauseMutation.mutate(stainCase.id, { onSuccess: () => openTab('Home') })
              }
              className="shrink grow"
            />
          </View>
        </ActionFooter>
      )}
    </>
  );
}
