import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Overline } from '@/components/common/Overline';
import { TextPanel } from '@/components/common/TextPanel';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { insertNoBreakSpaces } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { getFirstAid } from '@/stains/rules/stain.rule';
import { evaluateTriage } from '@/stains/rules/triage.rule';
import { AvoidPanel } from './AvoidPanel';
import { CaseHeader } from './CaseHeader';
import { ExposureQuestion } from './ExposureQuestion';
import { SafetyPanel } from './SafetyPanel';
import { FabricSwatch } from './swatch/FabricSwatch';
import { WarningNotices } from './WarningNotices';

interface ImmediateActionViewProps {
  stain: StainEntry;
  answers: TriageAnswers;
  onExposure: () => void;
  /** Shown directly below the action. */
  notice?: ReactNode;
}

export function ImmediateActionView({
  stain,
  answers,
  onExposure,
  notice,
}: ImmediateActionViewProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useCompactLayout();
  const content = useContent();
  const { material } = answers;
  const firstAid = getFirstAid(content, stain);
  const result = evaluateTriage(content, { ...answers, stainId: stain.id });

  const hero = (
    <View className="gap-2 pt-2">
      {!isCompact && (
        <View className="mb-2 -rotate-6 self-center">
          <FabricSwatch edge="pinked" size={104} material={material} blot={stain.blot} />
        </View>
      )}
      <Overline color="lime" text={t('immediateAction.overline')} />
      <AppText size={isCompact ? 'title' : 'display'} weight="bold" color="on-header">
        {insertNoBreakSpaces(firstAid.immediateAction[language])}
      </AppText>
    </View>
  );

  return (
    <>
      <CaseHeader aboveHero stainTitles={stain.titles} material={material} />
      <ScreenScroll hero={hero}>
        {notice}
        {result.kind === 'guide' && <WarningNotices warnings={result.warnings} />}
        <SafetyPanel />
        <AvoidPanel items={firstAid.avoid} />
        <TextPanel title={t('immediateAction.about')} text={stain.advice[language]} />
        <TextPanel title={t('immediateAction.expect')} text={firstAid.expectedOutcome[language]} />
        <ExposureQuestion onConfirm={onExposure} />
      </ScreenScroll>
    </>
  );
}
