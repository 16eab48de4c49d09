import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MaterialPicker, type MaterialPickerProps } from './MaterialPicker';
import { Sheet, type SheetControlProps } from './Sheet';

interface MaterialSheetProps
  extends SheetControlProps,
    Pick<MaterialPickerProps, 'item' | 'value' | 'onChange'> {
  footer?: ReactNode;
}

export function MaterialSheet({ item, value, onChange, ...sheetProps }: MaterialSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('triage.materialQuestion')} {...sheetProps}>
      <MaterialPicker item={item} value={value} onChange={onChange} />
    </Sheet>
  );
}
