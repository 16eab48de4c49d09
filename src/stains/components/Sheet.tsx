import { useTranslation } from 'react-i18next';
import { BottomSheet, type BottomSheetProps } from '@/components/ui/BottomSheet';

export type SheetControlProps = Pick<BottomSheetProps, 'visible' | 'onClose'>;

/** BottomSheet with its localized close label. */
export function Sheet(props: Omit<BottomSheetProps, 'closeLabel'>) {
  const { t } = useTranslation();
  return <BottomSheet closeLabel={t('common.close')} {...props} />;
}
