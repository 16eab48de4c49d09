import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { joinLabels } from '@/helpers/text.helper';
import { expandQuestion, type CollapsibleQuestion } from '@/stains/store/triage-draft.store';

interface AnswerRowProps {
  question: CollapsibleQuestion;
  swatch: ReactNode;
  answer: string;
  details?: string[];
}

/** A collapsed question. Pressing it expands the question again. */
export function AnswerRow({ question, swatch, answer, details = [] }: AnswerRowProps) {
  const { t } = useTranslation();
  useAnnouncement(answer);
  return (
    <AppPressable
      role="button"
      aria-label={[answer, ...details, t(`triage.changeLabels.${question}`)].join('. ')}
      onPress={() => expandQuestion(question)}
      className="flex-row items-center gap-3 rounded-card border border-border bg-surface py-1.5 pl-2 pr-4 active:opacity-70"
    >
      {swatch}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText weight="semibold" className="shrink">
          {answer}
        </AppText>
        <AppText size="secondary" weight="semibold" color="accent">
          {t('triage.change')}
        </AppText>
        {details.length > 0 && (
          <AppText size="secondary" color="muted" className="w-full">
            {joinLabels(details)}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}
