import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { SaveErrorNotice } from './SaveErrorNotice';
import { Sheet, type SheetControlProps } from './Sheet';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** The write that onConfirm starts. */
  mutation?: { isPending: boolean; isError: boolean; reset(): void };
  errorText?: string;
}

/** Confirms an action that cannot be undone. */
export function ConfirmSheet({
  text,
  confirmLabel,
  cancelLabel,
  onConfirm,
  mutation,
  errorText,
  onClose,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  function closeSheet() {
    if (mutation?.isError) {
      mutation.reset();
    }
    onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={closeSheet}
      footer={
        <>
          <ActionButton
            variant="danger"
            label={confirmLabel}
            disabled={mutation?.isPending}
            onPress={onConfirm}
          />
          <ActionButton
            variant="plain"
            size="small"
            label={cancelLabel ?? t('common.cancel')}
            onPress={closeSheet}
          />
        </>
      }
    >
      <AppText color="muted">{text}</AppText>
      {mutation?.isError && <SaveErrorNotice text={errorText} />}
    </Sheet>
  );
}
