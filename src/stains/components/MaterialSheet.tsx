import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import { MaterialPicker } from './MaterialPicker';
import { Sheet, type SheetControlProps } from './Sheet';

interface MaterialSheetProps extends SheetControlProps {
  value: MaterialCode | null;
  onChange: (material: MaterialCode) => void;
  footer?: ReactNode;
}

export function MaterialSheet({ value, onChange, ...sheetProps }: MaterialSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('triage.materialQuestion')} {...sheetProps}>
      <MaterialPicker value={value} onChange={onChange} />
    </Sheet>
  );
}
