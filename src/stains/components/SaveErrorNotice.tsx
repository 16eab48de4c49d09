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
  const specificText = error instanceof DatabaseOpenError ? t('common.openFailed') : text;
  if (attemptNumber <= 1) {
    return <ErrorNotice text={specificText ?? t('common.saveFailed')} />;
  }
  const attemptText = t('common.attemptFailed', { attemptNumber });
  return <ErrorNotice text={`${attemptText} ${specificText ?? t('common.checkSpace')}`} />;
}
