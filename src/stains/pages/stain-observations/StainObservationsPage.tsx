import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useSystemBack } from '@/components/hooks/useSystemBack';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import type { RootPageProps } from '@/navigation/routes';
import { BackButton } from '@/stains/components/BackButton';
import type { StainObservations } from '@/stains/interfaces/stain-observations.interface';
import { useTriageDraftStore } from '@/stains/store/triage-draft.store';
import { ColorOptions } from './ui/ColorOptions';
import { ContextOptions, TextureOptions } from './ui/DescriptionOptions';
import { HazardSigns } from './ui/HazardSigns';
import { SuggestedStains } from './ui/SuggestedStains';

const STEPS = ['hazard', 'color', 'texture', 'context', 'result'] as const;

/** The entry whose guide is written for an unidentified stain. */
const UNKNOWN_STAIN_ID = 'unknown_stain';

export function StainObservationsPage({ navigation }: RootPageProps<'StainObservations'>) {
  const { t } = useTranslation();
  const updateDraft = useTriageDraftStore(state => state.updateDraft);
  const [stepIndex, setStepIndex] = useState(0);
  const [observations, setObservations] = useState<StainObservations>({
    color: null,
    texture: null,
    context: null,
  });
  const step = STEPS[stepIndex];
  const question = t(`observations.questions.${step}`);
  useAnnouncement(question);
  useSystemBack(stepIndex > 0, showPreviousStep);

  function showPreviousStep() {
    setStepIndex(stepIndex - 1);
  }

  function answerQuestion(changes: Partial<StainObservations>) {
    setObservations({ ...observations, ...changes });
    setStepIndex(stepIndex + 1);
  }

  function selectStain(stainId: string) {
    updateDraft({ stainId });
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader leading={<BackButton variant="close" />} title={t('observations.title')}>
        <SegmentedProgress
          label={t('guide.progress', { stepNumber: stepIndex + 1, stepCount: STEPS.length })}
          segmentCount={STEPS.length}
          currentIndex={stepIndex}
        />
      </ScreenHeader>

      <ScreenScroll key={step}>
        <AppText role="heading" size="lead" weight="bold">
          {question}
        </AppText>
        {step === 'hazard' && <HazardSigns />}
        {step === 'color' && (
          <ColorOptions value={observations.color} onChange={color => answerQuestion({ color })} />
        )}
        {step === 'texture' && (
          <TextureOptions
            value={observations.texture}
            onChange={texture => answerQuestion({ texture })}
          />
        )}
        {step === 'context' && (
          <ContextOptions
            value={observations.context}
            onChange={context => answerQuestion({ context })}
          />
        )}
        {step === 'result' && (
          <SuggestedStains observations={observations} onSelect={selectStain} />
        )}
      </ScreenScroll>
      <ActionFooter>
        {step === 'hazard' ? (
          <ActionButton label={t('observations.noHazard')} onPress={() => answerQuestion({})} />
        ) : (
          <View className="flex-row gap-2">
            <ActionButton
              variant="plain"
              label={t('common.back')}
              className="grow"
              onPress={showPreviousStep}
            />
            {step === 'result' ? (
              <ActionButton
                label={t('observations.useCautiousGuide')}
                className="shrink grow"
                onPress={() => selectStain(UNKNOWN_STAIN_ID)}
              />
            ) : (
              <ActionButton
                variant="outline"
                label={t('observations.skip')}
                className="grow"
                onPress={() => answerQuestion({ [step]: null })}
              />
            )}
          </View>
        )}
      </ActionFooter>
    </Screen>
  );
}
