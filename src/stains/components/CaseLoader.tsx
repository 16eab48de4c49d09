import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { useCase, type CaseWithTimer } from '@/stains/hooks/cases/useCase';
import { BackButton } from './BackButton';
import { QueryFallback } from './QueryFallback';
import { SwatchMessage } from './SwatchMessage';
import { UnreadableCaseMessage } from './UnreadableCaseMessage';

interface CaseLoaderProps {
  caseId: string;
  children: (data: CaseWithTimer) => ReactNode;
}

/** Renders children with the stored case, or a whole page that says why there is none. */
export function CaseLoader({ caseId, children }: CaseLoaderProps) {
  const { t } = useTranslation();
  const { data, isError } = useCase(caseId);
  if (data && data !== 'unreadable') {
    return children(data);
  }
  return (
    <Screen>
      <ScreenHeader leading={<BackButton />} title={t('caseDetail.title')} />
      <ScreenScroll>
        {data === undefined && <QueryFallback isError={isError} />}
        {data === 'unreadable' && <UnreadableCaseMessage caseId={caseId} />}
        {data === null && (
          <SwatchMessage
            icon="trash"
            title={t('caseDetail.missingTitle')}
            text={t('caseDetail.missingText')}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
