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
import type { Case } from '@/stains/interfaces/case.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { isAwaitingTreatment } from '@/stains/rules/away-advice.rule';
import { listCaseWarnings } from '@/stains/rules/case-log.rule';
import { listLinkedStains } from '@/stains/rules/entry-links.rule';
import { getFirstAid } from '@/stains/rules/stain.rule';
import { findResidueAction, isToxicMixture } from '@/stains/rules/treated-products.rule';
import { AwayAdviceRow } from './AwayAdviceRow';
import { CaseHeader } from './CaseHeader';
import { CautionsPanel } from './CautionsPanel';
import { ExposureButton } from './ExposureButton';
import { TechniqueIllustration } from './illustration/TechniqueIllustration';
import { LinkedStainRows } from './LinkedStainRows';
import { SafetyPanel } from './SafetyPanel';
import { ToxicMixtureNotice } from './ToxicMixtureNotice';
import { WarningNotices } from './WarningNotices';

interface ImmediateActionViewProps {
  stainCase: Case;
  stain: StainEntry;
  onExposure: () => void;
  /** Shown directly below the action. */
  notice?: ReactNode;
}

export function ImmediateActionView({
  stainCase,
  stain,
  onExposure,
  notice,
}: ImmediateActionViewProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useCompactLayout();
  const { item, material, color, givenAnswers } = stainCase;
  const content = useContent();
  const firstAid = getFirstAid(content, stain, item);
  const residueAction = findResidueAction(stain, stainCase.treatedWith);
  const action =
    residueAction === null
      ? firstAid.immediateAction[language]
      : t(`immediateAction.${residueAction}`);

  const hero = (
    <View className="gap-2">
      <View className="items-center">
        <TechniqueIllustration
          isOnHeader
          technique={residueAction ?? firstAid.technique}
          item={item}
          material={material}
          color={color}
          blot={stain.blot}
          height={isCompact ? 80 : 140}
        />
      </View>
      <Overline color="lime" text={t('immediateAction.overline')} />
      <AppText size={isCompact ? 'title' : 'display'} weight="bold" color="on-header">
        {insertNoBreakSpaces(action)}
      </AppText>
    </View>
  );

  return (
    <>
      <CaseHeader
        aboveHero
        stainTitles={stain.titles}
        draft={givenAnswers}
        trailing={<ExposureButton onConfirm={onExposure} />}
      />
      <ScreenScroll hero={hero}>
        {isToxicMixture(stain, stainCase.treatedProducts) && <ToxicMixtureNotice />}
        {notice}
        <WarningNotices warnings={listCaseWarnings(stainCase)} />
        {isAwaitingTreatment(stainCase) && (
          <AwayAdviceRow stain={stain} draft={givenAnswers} caseId={stainCase.id} />
        )}
        <SafetyPanel />
        <CautionsPanel
          title={t('immediateAction.avoid')}
          color="danger"
          cautions={firstAid.avoid}
        />
        <TextPanel title={t('immediateAction.about')} text={firstAid.advice[language]} />
        <LinkedStainRows stains={listLinkedStains(content, firstAid)} choices={givenAnswers} />
        <TextPanel title={t('immediateAction.expect')} text={firstAid.expectedOutcome[language]} />
      </ScreenScroll>
    </>
  );
}
