import type { ReactNode } from 'react';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { useHomeCases } from '@/stains/hooks/cases/useHomeCases';
import { hasActiveTimer } from '@/stains/rules/case-timer.rule';
import { LatestCases } from './LatestCases';

/** In the compact layout an active timer precedes commonStains, so that it needs no scrolling. */
export function HomeSections({ commonStains }: { commonStains: ReactNode }) {
  const isCompact = useCompactLayout();
  const { data: summaries = [] } = useHomeCases();
  const showsCasesFirst =
    isCompact &&
    summaries.some(summary => summary.state !== 'unreadable' && hasActiveTimer(summary));
  return (
    <>
      {!showsCasesFirst && commonStains}
      <LatestCases />
      {showsCasesFirst && commonStains}
    </>
  );
}
