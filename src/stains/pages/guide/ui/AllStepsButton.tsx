import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { PastSteps } from '@/stains/components/PastSteps';
import { RemainingSteps } from '@/stains/components/RemainingSteps';
import { Sheet } from '@/stains/components/Sheet';
import { WarningNotices } from '@/stains/components/WarningNotices';
import type { Case } from '@/stains/interfaces/case.interface';
import type { Guide } from '@/stains/interfaces/guide.interface';
import { listCaseWarnings } from '@/stains/rules/case-log.rule';
import { SuppliesChecklist } from './SuppliesChecklist';

const LIST_NAMES = ['steps', 'supplies'] as const;

interface GuideListsProps {
  stainCase: Case;
  guide: Guide;
}

function StepList({ stainCase, guide }: GuideListsProps) {
  return (
    <>
      <View className="-mx-4">
        <PastSteps stainCase={stainCase} guide={guide} />
        <RemainingSteps steps={guide.steps} currentStepIndex={stainCase.currentStepIndex} />
      </View>
      <WarningNotices warnings={listCaseWarnings(stainCase)} />
    </>
  );
}

function GuideLists({ stainCase, guide }: GuideListsProps) {
  const { t } = useTranslation();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('steps');
  return (
    <>
      <SegmentedControl
        label={t('guide.allSteps')}
        options={LIST_NAMES.map(value => ({ value, label: t(`guide.${value}`) }))}
        value={listName}
        onChange={setListName}
      />
      {listName === 'steps' ? (
        <StepList stainCase={stainCase} guide={guide} />
      ) : (
        <SuppliesChecklist stainCase={stainCase} />
      )}
    </>
  );
}

/** Opens a sheet with the step list and the supplies. */
export function AllStepsButton(props: GuideListsProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // Closes on blur: iOS would present the sheet again during the return from a product page.
  useFocusEffect(useCallback(() => () => setIsOpen(false), []));
  return (
    <>
      <AppPressable
        role="button"
        aria-label={t('guide.allSteps')}
        onPress={() => setIsOpen(true)}
        className="min-h-12 flex-row items-center gap-1 active:opacity-60"
      >
        <AppText size="secondary" weight="semibold" color="accent">
          {t('guide.allSteps')}
        </AppText>
        <Icon name="chevron-down" color="accent" size={18} />
      </AppPressable>
      <Sheet visible={isOpen} title={t('guide.allSteps')} onClose={() => setIsOpen(false)}>
        <GuideLists {...props} />
      </Sheet>
    </>
  );
}
