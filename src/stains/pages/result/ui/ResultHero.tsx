import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { useLanguage } from '@/i18n/useLanguage';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import { OUTCOME_BLOT_PROPS } from '@/stains/components/swatch/outcome-blots';
import type { Outcome } from '@/stains/interfaces/case.interface';
import type { Blot } from '@/stains/interfaces/stain.interface';
import type { FabricAnswers } from '@/stains/interfaces/triage.interface';
import type { OutcomeAdvice } from '@/stains/rules/outcome-advice.rule';
import { FadingBlotSwatch } from './FadingBlotSwatch';

interface ResultHeroProps {
  outcome: Outcome;
  advice: OutcomeAdvice;
  fabric: FabricAnswers;
  blot: Blot;
}

export function ResultHero({ outcome, advice, fabric, blot }: ResultHeroProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { next, message } = advice;
  const { item, material, color } = fabric;
  const swatchProps = { item, material, color, blot, size: useCompactLayout() ? 72 : 148 };
  const messageKey = next === 'professional' || next === 'buy_product' ? next : outcome;
  const title = message?.title[language] ?? t(`result.titles.${messageKey}`);
  useAnnouncement(title);
  return (
    <View className="items-center gap-2 pb-1 pt-3">
      <View className="mb-3 -rotate-6">
        {outcome === 'removed' && message === null ? (
          <FadingBlotSwatch {...swatchProps} />
        ) : (
          <FabricSwatch edge="pinked" {...swatchProps} {...OUTCOME_BLOT_PROPS[outcome]} />
        )}
      </View>
      <AppText role="heading" size="title" weight="bold" color="on-header" className="text-center">
        {title}
      </AppText>
      <AppText color="on-header-muted" className="text-center">
        {message?.text[language] ?? t(`result.texts.${messageKey}`)}
      </AppText>
    </View>
  );
}
