import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { expandQuestion, type CollapsibleQuestion } from '@/stains/store/triage-draft.store';

interface AnswerRowProps {
  question: CollapsibleQuestion;
  swatch: ReactNode;
  answer: string;
}

/** A collapsed question. Pressing it expands the question again. */
export function AnswerRow({ question, swatch, answer }: AnswerRowProps) {
  const { t } = useTranslation();
  return (
    <AppPressable
      role="button"
      aria-label={`${answer}. ${t(`triage.changeLabels.${question}`)}`}
      onPress={() => expandQuestion(question)}
      className="flex-row items-center gap-3 rounded-card border border-border bg-surface py-2 pl-2 pr-4 active:opacity-70"
    >
      {swatch}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText weight="semibold" className="shrink">
          {answer}
        </AppText>
        <AppText size="secondary" weight="semibold" color="accent">
          {t('triage.change')}
        </AppText>
      </View>
    </AppPressable>
  );
}
