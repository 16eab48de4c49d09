import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/components/common/Notice';
import { DatabaseOpenError } from '@/interfaces/storage-error.interface';
import { useLatestFailure } from '@/stains/hooks/useLatestFailure';

interface SaveErrorNoticeProps {
  /** Replaces the default advice to check the free space. */
  text?: string;
  /** Failures of the same write on a previous page. */
  earlierFailureCount?: number;
}

/** Explains the latest failed mutation. Numbers repeated attempts, so that each gets a response. */
export function SaveErrorNotice({ text, earlierFailureCount = 0 }: SaveErrorNoticeProps) {
  const { t } = useTranslation();
  const { error, failureCount } = useLatestFailure();
  const attemptNumber = earlierFailureCount + failureCount;
  const prefix = attemptNumber > 1 ? `${t('common.attemptFailed', { attemptNumber })} ` : '';
  const defaultText = t(
    error instanceof DatabaseOpenError ? 'common.openFailed' : 'common.saveFailed'
  );
  return <ErrorNotice text={prefix + (text ?? defaultText)} />;
}
