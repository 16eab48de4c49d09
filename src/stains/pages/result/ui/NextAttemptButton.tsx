import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Sheet } from '@/stains/components/Sheet';
import { useOpenTriage } from '@/stains/hooks/navigation/useOpenTriage';
import type { Case } from '@/stains/interfaces/case.interface';
import { buildNextAttemptOrigin, needsWashConfirmation } from '@/stains/rules/next-attempt.rule';

export function NextAttemptButton({ stainCase }: { stainCase: Case }) {
  const { t } = useTranslation();
  const openTriage = useOpenTriage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function startNextAttempt(isFullWashConfirmed: boolean) {
    setIsSheetOpen(false);
    openTriage(buildNextAttemptOrigin(stainCase, isFullWashConfirmed));
  }

  return (
    <>
      <ActionButton
        icon="refresh"
        label={t('result.nextAttempt')}
        onPress={() =>
          needsWashConfirmation(stainCase) ? setIsSheetOpen(true) : startNextAttempt(false)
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
              onPress={() => startNextAttempt(true)}
            />
            <ActionButton
              variant="outline"
              label={t('result.notWashed')}
              onPress={() => setIsSheetOpen(false)}
            />
          </>
        }
      >
        <AppText color="muted">{t('result.washText')}</AppText>
      </Sheet>
    </>
  );
}
