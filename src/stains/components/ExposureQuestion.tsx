import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { TextButton } from '@/components/common/TextButton';
import { ExposureNotice } from './ExposureNotice';
import { Sheet } from './Sheet';

/** Shows the notice at once; nothing is written until the user confirms an exposure. */
export function ExposureQuestion({ onConfirm }: { onConfirm: () => void }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function confirmExposure() {
    closeSheet();
    onConfirm();
  }

  return (
    <>
      <TextButton
        icon="medkit-outline"
        color="danger"
        label={t('exposure.question')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        title={t('exposure.sheetTitle')}
        onClose={closeSheet}
        footer={
          <>
            <ActionButton label={t('exposure.confirm')} onPress={confirmExposure} />
            <ActionButton variant="outline" label={t('exposure.dismiss')} onPress={closeSheet} />
          </>
        }
      >
        <ExposureNotice />
      </Sheet>
    </>
  );
}
