import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconDisc } from '@/components/common/IconDisc';
import { IconTile } from '@/components/common/IconTile';
import { Overline } from '@/components/common/Overline';
import { SectionHeading } from '@/components/common/SectionHeading';
import { TextPanel } from '@/components/common/TextPanel';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { insertNoBreakSpaces } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { useStopExplanation } from '@/stains/hooks/content/useStopExplanation';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { getFirstAid } from '@/stains/rules/stain.rule';
import { isChemicalStop, type StopAction } from '@/stains/rules/stop-advice.rule';
import { AvoidPanel } from './AvoidPanel';
import { CaseHeader } from './CaseHeader';
import { CleanerSummary, type Attempt } from './CleanerSummary';
import { ExposureNotice } from './ExposureNotice';
import { ExposureQuestion } from './ExposureQuestion';
import { getStopTitle } from './stop-labels';

interface StopViewProps {
  stain: StainEntry;
  attempt: Attempt;
  reason: StopReason;
  action: StopAction;
  onExposure: () => void;
  /** Shown directly below the action. */
  notice?: ReactNode;
}

export function StopView({ stain, attempt, reason, action, onExposure, notice }: StopViewProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useCompactLayout();
  const content = useContent();
  const firstAid = getFirstAid(content, stain);
  const explanation = useStopExplanation(stain, reason);
  const isChemical = isChemicalStop(stain, reason);
  const title = getStopTitle(t, reason, stain);
  const actionText =
    action === 'immediate_action'
      ? firstAid.immediateAction[language]
      : t(`stop.actions.${action}`);
  useAnnouncement(title);

  return (
    <>
      <CaseHeader backVariant="close" stainTitles={stain.titles} material={attempt.material} />
      <ScreenScroll key={reason}>
        {isChemical && <ExposureNotice isConfirmed={reason === 'human_exposure'} />}
        {isChemical || isCompact ? (
          <SectionHeading leading={<IconTile icon="hand-left" color="danger" />} title={title} />
        ) : (
          <View className="items-center gap-3 py-1">
            <IconDisc icon="hand-left" tone="danger" />
            <AppText role="heading" size="title" weight="bold" className="text-center">
              {title}
            </AppText>
          </View>
        )}
        <View className="gap-2 rounded-card border border-header-control bg-header p-4">
          <Overline color="lime" text={t('immediateAction.overline')} />
          <AppText size="lead" weight="bold" color="on-header">
            {insertNoBreakSpaces(actionText)}
          </AppText>
        </View>
        {notice}
        {action === 'help_person' && stain.stopCause && (
          <TextPanel title={t('stop.itemAction')} text={firstAid.immediateAction[language]} />
        )}
        <TextPanel title={t('stop.why')} text={explanation} />
        {stain.stopCause && (
          <TextPanel
            title={t('immediateAction.expect')}
            text={firstAid.expectedOutcome[language]}
          />
        )}
        <CleanerSummary stainTitle={stain.titles[language]} attempt={attempt} />
        <AvoidPanel items={firstAid.avoid} />
        {!isChemical && <ExposureQuestion onConfirm={onExposure} />}
      </ScreenScroll>
    </>
  );
}
