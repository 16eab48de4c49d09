import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BottomSheet, type BottomSheetProps } from '@/components/ui/BottomSheet';

export type SheetControlProps = Pick<BottomSheetProps, 'visible' | 'onClose'>;

/** BottomSheet for a page: localized, and hidden while the page is not focused. */
export function Sheet(props: Omit<BottomSheetProps, 'closeLabel'>) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  return (
    <BottomSheet {...props} closeLabel={t('common.close')} visible={props.visible && isFocused} />
  );
}
