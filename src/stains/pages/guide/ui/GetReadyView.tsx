import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { ChooseFabricRow } from '@/stains/components/ChooseFabricRow';
import { GuidePlan } from '@/stains/components/GuidePlan';
import { WarningNotices } from '@/stains/components/WarningNotices';
import type { Case } from '@/stains/interfaces/case.interface';
import type { Guide } from '@/stains/interfaces/guide.interface';
import { listCaseWarnings } from '@/stains/rules/case-log.rule';
import { canExceedEstimate, estimateMinutes } from '@/stains/rules/guide-steps.rule';
import { formatDuration } from '@/stains/rules/labels.rule';
import { FitReasons } from './FitReasons';
import { SuppliesChecklist } from './SuppliesChecklist';

function formatTotalTime(t: TFunction, { steps }: Guide): string {
  const total = t(canExceedEstimate(steps) ? 'plan.totalIfFirstWorks' : 'plan.total', {
    duration: formatDuration(t, estimateMinutes(steps)),
  });
  if (steps.some(({ technique }) => technique === 'machine_wash' || technique === 'hand_wash')) {
    return t('plan.plusWash', { total });
  }
  return steps.some(step => step.kind === 'dry') ? t('plan.plusDrying', { total }) : total;
}

interface GetReadyViewProps {
  stainCase: Case;
  guide: Guide;
  menu: ReactNode;
  onStart: () => void;
}

export function GetReadyView({ stainCase, guide, menu, onStart }: GetReadyViewProps) {
  const { t } = useTranslation();
  return (
    <>
      <ScreenScroll>
        <View>
          <View className="-mb-1.5 -mt-2 flex-row items-center">
            <AppText role="heading" size="title" weight="bold" className="flex-1">
              {t('guide.getReady')}
            </AppText>
            {menu}
          </View>
          <AppText size="secondary" color="muted">
            {formatTotalTime(t, guide)}
          </AppText>
        </View>
        <WarningNotices warnings={listCaseWarnings(stainCase)} />
        <ChooseFabricRow stainCase={stainCase} />
        <SuppliesChecklist stainCase={stainCase} plan={<GuidePlan guide={guide} />} />
        <FitReasons stainCase={stainCase} />
      </ScreenScroll>
      <ActionFooter>
        <ActionButton label={t('guide.startSteps')} onPress={onStart} />
      </ActionFooter>
    </>
  );
}
