import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { IconButton } from '@/components/common/IconButton';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { ActionFooter } from '@/components/layout/ActionFooter';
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
  const isCompact = useCompactLayout();
  return (
    <Screen>
      <ScreenHeader
        leading={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
        title={t('exposure.title')}
      />
      <ScreenScroll>
        <ExposureFirstAid />
      </ScreenScroll>
      <ActionFooter>
        <View className={isCompact ? 'flex-row gap-2' : 'gap-2'}>
          <ActionButton
            variant="danger"
            size="small"
            label={t(isCompact ? 'exposure.shortConfirm' : 'exposure.confirm')}
            className="grow"
            onPress={onConfirm}
          />
          <ActionButton
            variant="outline"
            size="small"
            label={t(isCompact ? 'exposure.shortDismiss' : 'exposure.dismiss')}
            className="grow"
            onPress={onClose}
          />
        </View>
      </ActionFooter>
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
