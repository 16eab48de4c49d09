import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { ConfirmSheet } from '@/stains/components/ConfirmSheet';

interface PreviousStepButtonProps {
  /** Leaving a step discards its timer, so a running one needs a confirmation. */
  isTimerRunning: boolean;
  onPress: () => void;
}

export function PreviousStepButton({ isTimerRunning, onPress }: PreviousStepButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmStepBack() {
    setIsConfirming(false);
    onPress();
  }

  return (
    <>
      <IconButton
        variant="outline"
        icon="arrow-undo-outline"
        label={t('guide.previous')}
        onPress={isTimerRunning ? () => setIsConfirming(true) : onPress}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('guide.previousTitle')}
        text={t('guide.previousText')}
        confirmLabel={t('guide.previousConfirm')}
        onConfirm={confirmStepBack}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
