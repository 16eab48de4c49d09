import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Sheet } from '@/stains/components/Sheet';
import { useOpenTriage } from '@/stains/hooks/navigation/useOpenTriage';
import type { Case } from '@/stains/interfaces/case.interface';
import { buildNextRoundDraft, needsWashConfirmation } from '@/stains/rules/next-round.rule';

export function AnotherRoundButton({ stainCase }: { stainCase: Case }) {
  const { t } = useTranslation();
  const openTriage = useOpenTriage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function startNextRound(washedSince: boolean) {
    setIsSheetOpen(false);
    openTriage({
      prefill: buildNextRoundDraft(stainCase, washedSince),
      previousCaseId: stainCase.id,
    });
  }

  return (
    <>
      <ActionButton
        icon="refresh"
        label={t('result.anotherRound')}
        onPress={() =>
          needsWashConfirmation(stainCase) ? setIsSheetOpen(true) : startNextRound(false)
        }
      />
      <Sheet
        visible={isSheetOpen}
        title={t('result.washTitle')}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <>
            <ActionButton
              variant="outline"
              label={t('result.washed')}
              onPress={() => startNextRound(true)}
            />
            <ActionButton
              variant="outline"
              label={t('result.notWashed')}
              onPress={() => startNextRound(false)}
            />
          </>
        }
      >
        <AppText color="muted">{t('result.washText')}</AppText>
      </Sheet>
    </>
  );
}
