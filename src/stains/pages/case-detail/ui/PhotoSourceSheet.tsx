import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import type { PhotoSource } from '@/interfaces/photo.interface';
import { Sheet, type SheetControlProps } from '@/stains/components/Sheet';

interface PhotoSourceSheetProps extends SheetControlProps {
  onSelect: (source: PhotoSource) => void;
}

export function PhotoSourceSheet({ visible, onClose, onSelect }: PhotoSourceSheetProps) {
  const { t } = useTranslation();
  const pendingSourceRef = useRef<PhotoSource | null>(null);

  function selectSource(source: PhotoSource) {
    onClose();
    // iOS presents the picker from this sheet and would dismiss both, so it waits for onDismiss.
    if (Platform.OS === 'ios') {
      pendingSourceRef.current = source;
    } else {
      onSelect(source);
    }
  }

  function reportPendingSource() {
    if (pendingSourceRef.current !== null) {
      onSelect(pendingSourceRef.current);
      pendingSourceRef.current = null;
    }
  }

  return (
    <Sheet
      visible={visible}
      title={t('photo.add')}
      onClose={onClose}
      onDismiss={reportPendingSource}
    >
      <AppText color="muted">{t('photo.private')}</AppText>
      <ListRow
        leading={<IconTile icon="camera-outline" />}
        title={t('photo.sources.camera')}
        onPress={() => selectSource('camera')}
      />
      <ListRow
        leading={<IconTile icon="images-outline" />}
        title={t('photo.sources.gallery')}
        onPress={() => selectSource('gallery')}
      />
    </Sheet>
  );
}
