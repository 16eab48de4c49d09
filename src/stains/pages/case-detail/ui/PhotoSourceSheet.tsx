import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useSheetDismissal } from '@/components/hooks/useSheetDismissal';
import type { PhotoSource } from '@/interfaces/photo.interface';
import { Sheet, type SheetControlProps } from '@/stains/components/Sheet';

interface PhotoSourceSheetProps extends SheetControlProps {
  onSelect: (source: PhotoSource) => void;
}

export function PhotoSourceSheet({ visible, onClose, onSelect }: PhotoSourceSheetProps) {
  const { t } = useTranslation();
  const { closeAndRun, handleDismiss } = useSheetDismissal(onClose);
  const selectSource = (source: PhotoSource) => closeAndRun(() => onSelect(source));

  return (
    <Sheet visible={visible} title={t('photo.add')} onClose={onClose} onDismiss={handleDismiss}>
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
