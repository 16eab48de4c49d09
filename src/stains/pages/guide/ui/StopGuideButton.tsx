import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/common/TextButton';
import { ConfirmSheet } from '@/stains/components/ConfirmSheet';

export function StopGuideButton({ onConfirm }: { onConfirm: () => void }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton
        icon="stop-circle-outline"
        color="muted"
        label={t('guide.stop')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('guide.stopTitle')}
        text={t('guide.stopText')}
        confirmLabel={t('guide.stopConfirm')}
        cancelLabel={t('guide.keepGoing')}
        onConfirm={onConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
