import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { useLanguage } from '@/i18n/useLanguage';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { useServices } from '@/stains/providers/ServicesProvider';
import { findAwayAdvice, needsFabricAnswer } from '@/stains/rules/away-advice.rule';
import { getDraftFabric } from '@/stains/rules/triage-draft.rule';
import { AwayReminder } from './away/AwayReminder';
import { IllustrationPanel } from './illustration/IllustrationPanel';
import { Sheet } from './Sheet';
import { StepLines } from './StepLines';

interface AwayAdviceRowProps {
  stain: StainEntry;
  /** Only what the user chose, without a previewed default. */
  draft: TriageDraft;
  /** Without it, setting the reminder creates a case from draft. */
  caseId?: string;
  /** Receives the id of each case that the reminder creates. */
  onCaseCreate?: (caseId: string) => void;
}

/** Renders nothing when findAwayAdvice has no advice. */
export function AwayAdviceRow({ stain, draft, caseId, onCaseCreate }: AwayAdviceRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const content = useContent();
  const services = useServices();
  const isCompact = useCompactLayout();
  const [reminderCaseId, setReminderCaseId] = useState(caseId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isWaterSafeConfirmed, setIsWaterSafeConfirmed] = useState(false);
  const advice = findAwayAdvice(content, stain, draft, isWaterSafeConfirmed);
  if (advice === null) {
    return null;
  }
  const { item, material, color } = getDraftFabric(draft);

  function changeCaseId(newCaseId: string) {
    setReminderCaseId(newCaseId);
    onCaseCreate?.(newCaseId);
  }

  function openSheet() {
    setReminderCaseId(reminderCaseId ?? services.generateId());
    setIsSheetOpen(true);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="restaurant-outline" />}
        title={t('away.question')}
        subtitle={t('away.hint')}
        onPress={openSheet}
      />
      <Sheet
        visible={isSheetOpen}
        title={t('away.title')}
        onClose={() => setIsSheetOpen(false)}
        footer={
          reminderCaseId && (
            <AwayReminder
              caseId={reminderCaseId}
              newCaseDraft={caseId ? null : draft}
              onCaseIdChange={changeCaseId}
            />
          )
        }
      >
        {!isCompact && (
          <IllustrationPanel
            isAwayFromHome
            technique={advice.technique}
            item={item}
            material={material}
            color={color}
            blot={stain.blot}
            height={132}
          />
        )}
        {needsFabricAnswer(content, stain, draft) && (
          <SwitchRow
            icon="shirt-outline"
            label={t('away.waterSafeFabric')}
            value={isWaterSafeConfirmed}
            onChange={setIsWaterSafeConfirmed}
          />
        )}
        <StepLines text={advice.text[language]} />
      </Sheet>
    </>
  );
}
