import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ErrorNotice } from '@/components/common/Notice';

interface RetryReadButtonProps {
  isRefetching: boolean;
  onRetry: () => void;
}

/** Render it only until the read succeeds: a retry that leaves it mounted is reported as failed. */
export function RetryReadButton({ isRefetching, onRetry }: RetryReadButtonProps) {
  const { t } = useTranslation();
  const [attemptNumber, setAttemptNumber] = useState(1);

  function retryRead() {
    setAttemptNumber(attemptNumber + 1);
    onRetry();
  }

  return (
    <>
      {attemptNumber > 1 && !isRefetching && (
        <ErrorNotice text={t('common.attemptFailed', { attemptNumber })} />
      )}
      <ActionButton label={t('common.retry')} disabled={isRefetching} onPress={retryRead} />
    </>
  );
}
