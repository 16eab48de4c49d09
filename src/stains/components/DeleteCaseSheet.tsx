import { useTranslation } from 'react-i18next';
import { useDeleteCases } from '@/stains/hooks/cases/useDeleteCases';
import { ConfirmSheet } from './ConfirmSheet';
import type { SheetControlProps } from './Sheet';

interface DeleteCaseSheetProps extends SheetControlProps {
  caseId: string;
  onDeleted: () => void;
}

export function DeleteCaseSheet({ caseId, onDeleted, ...sheetProps }: DeleteCaseSheetProps) {
  const { t } = useTranslation();
  const deleteMutation = useDeleteCases(onDeleted);
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('caseDetail.deleteTitle')}
      text={t('caseDetail.deleteText')}
      confirmLabel={t('caseDetail.deleteConfirm')}
      mutation={deleteMutation}
      onConfirm={() => deleteMutation.mutate([caseId])}
    />
  );
}
