import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import type { RootPageProps } from '@/navigation/routes';
import type { StainObservations } from '@/stains/interfaces/stain-observations.interface';
import { isLaundered } from '@/stains/rules/fabric.rule';
import { getObservedCondition } from '@/stains/rules/stain-observations.rule';
import { UNKNOWN_STAIN_ID } from '@/stains/rules/stain.rule';
import { getDraftItem } from '@/stains/rules/triage-draft.rule';
import {
  answerQuestion,
  showObservationStep,
  useDraftValue,
  useTriageDraftStore,
} from '@/stains/store/triage-draft.store';
import { ColorOptions } from './ui/ColorOptions';
import { ContextOptions, TextureOptions } from './ui/DescriptionOptions';
import { HazardSigns } from './ui/HazardSigns';
import { SuggestedStains } from './ui/SuggestedStains';

const STEPS = ['hazard', 'color', 'texture', 'context', 'result'] as const;

/** The iOS back swipe dispatches POP, and Android's Back dispatches GO_BACK. */
const BACK_ACTION_TYPES = ['POP', 'GO_BACK'];

export function StainObservationsPage({ navigation }: RootPageProps<'StainObservations'>) {
  const { t } = useTranslation();
  const storedStepIndex = useTriageDraftStore(state => state.observationStepIndex);
  const observations = useTriageDraftStore(state => state.observations);
  const item = useDraftValue(getDraftItem);
  // Every answer of the context question describes laundry.
  const steps = STEPS.filter(name => name !== 'context' || isLaundered(item));
  const stepIndex = Math.min(storedStepIndex, steps.length - 1);
  const step = steps[stepIndex];
  const question = t(`observations.questions.${step}`);
  useAnnouncement(question);

  usePreventRemove(stepIndex > 0, ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type) ? showPreviousStep() : navigation.dispatch(action)
  );

  function showPreviousStep() {
    showObservationStep(stepIndex - 1);
  }

  function showNextStep(changes: Partial<StainObservations>) {
    showObservationStep(stepIndex + 1, changes);
  }

  function closePage() {
    navigation.popTo('Triage');
  }

  function selectStain(stainId: string) {
    const { draft } = useTriageDraftStore.getState();
    answerQuestion('cause', { stainId, ...getObservedCondition(draft, observations) });
    closePage();
  }

  return (
    <Screen>
      <ScreenHeader
        leading={<IconButton icon="close" label={t('common.close')} onPress={closePage} />}
        title={t('observations.title')}
      >
        <SegmentedProgress
          label={t('observations.progress', { stepNumber: stepIndex + 1, stepCount: steps.length })}
          segmentCount={steps.length}
          currentIndex={stepIndex}
        />
      </ScreenHeader>

      <ScreenScroll key={step}>
        <AppText role="heading" size="lead" weight="bold">
          {question}
        </AppText>
        {step === 'hazard' && <HazardSigns />}
        {step === 'color' && (
          <ColorOptions value={observations.color} onChange={color => showNextStep({ color })} />
        )}
        {step === 'texture' && (
          <TextureOptions
            value={observations.texture}
            onChange={texture => showNextStep({ texture })}
          />
        )}
        {step === 'context' && (
          <ContextOptions
            value={observations.context}
            onChange={context => showNextStep({ context })}
          />
        )}
        {step === 'result' && (
          <SuggestedStains item={item} observations={observations} onSelect={selectStain} />
        )}
      </ScreenScroll>
      <ActionFooter>
        {step === 'hazard' ? (
          <ActionButton label={t('observations.noHazard')} onPress={() => showNextStep({})} />
        ) : (
          <View className="flex-row flex-wrap gap-2">
            <ActionButton
              variant="plain"
              label={t('common.back')}
              className="grow"
              onPress={showPreviousStep}
            />
            {step === 'result' ? (
              <ActionButton
                label={t('observations.useCautiousGuide')}
                className="max-w-full grow"
                onPress={() => selectStain(UNKNOWN_STAIN_ID)}
              />
            ) : (
              <ActionButton
                variant="outline"
                label={t('observations.skip')}
                className="grow"
                onPress={() => showNextStep({ [step]: null })}
              />
            )}
          </View>
        )}
      </ActionFooter>
    </Screen>
  );
}
