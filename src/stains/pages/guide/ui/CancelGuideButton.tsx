import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/common/TextButton';
import { ConfirmSheet } from '@/stains/components/ConfirmSheet';

export function CancelGuideButton({ onConfirm }: { onConfirm: () => void }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton
        icon="stop-circle-outline"
        color="muted"
        label={t('guide.cancel')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('guide.cancelTitle')}
        text={t('guide.cancelText')}
        confirmLabel={t('guide.cancelConfirm')}
        cancelLabel={t('guide.keepGoing')}
        onConfirm={onConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
