import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { IconButton } from '@/components/common/IconButton';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { BottomInset } from '@/components/layout/BottomInset';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { ModalOverlay } from '@/components/ui/ModalOverlay';
import { ExposureFirstAid } from './ExposureFirstAid';

interface ExposureScreenProps {
  onConfirm: () => void;
  onClose: () => void;
}

function ExposureScreen({ onConfirm, onClose }: ExposureScreenProps) {
  const { t } = useTranslation();
  // On a small screen a fixed footer would hide the first aid.
  const isFooterFixed = !useCompactLayout();
  const answerButtons = (
    <>
      <ActionButton variant="danger" label={t('exposure.confirm')} onPress={onConfirm} />
      <ActionButton
        variant="outline"
        size="small"
        label={t('exposure.dismiss')}
        onPress={onClose}
      />
    </>
  );
  return (
    <Screen>
      <ScreenHeader
        leading={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
        title={t('exposure.title')}
      />
      <ScreenScroll>
        <ExposureFirstAid />
        {!isFooterFixed && answerButtons}
      </ScreenScroll>
      {isFooterFixed ? <ActionFooter>{answerButtons}</ActionFooter> : <BottomInset />}
    </Screen>
  );
}

/** A header button that shows the notice at once. Nothing is written until the user confirms. */
export function ExposureButton({ onConfirm }: { onConfirm: () => void }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);
  const closeNotice = () => setIsOpen(false);

  function openNotice() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmExposure() {
    closeNotice();
    onConfirm();
  }

  return (
    <>
      <IconButton icon="medkit-outline" label={t('exposure.question')} onPress={openNotice} />
      <ModalOverlay visible={isOpen && isFocused} label={t('exposure.title')} onClose={closeNotice}>
        <ExposureScreen onConfirm={confirmExposure} onClose={closeNotice} />
      </ModalOverlay>
    </>
  );
}
