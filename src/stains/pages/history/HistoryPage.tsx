import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ListRenderItemInfo } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { FilterBar } from '@/components/common/FilterBar';
import { ErrorNotice } from '@/components/common/Notice';
import { Overline } from '@/components/common/Overline';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { getDayNumber } from '@/helpers/date.helper';
import { BackButton } from '@/stains/components/BackButton';
import { CaseRow } from '@/stains/components/CaseRow';
import { QueryFallback } from '@/stains/components/QueryFallback';
import { RetryReadButton } from '@/stains/components/RetryReadButton';
import { SwatchMessage } from '@/stains/components/SwatchMessage';
import { UnreadableCaseRow } from '@/stains/components/UnreadableCaseRow';
import { useCaseHistory } from '@/stains/hooks/cases/useCaseHistory';
import { useDayFormatter } from '@/stains/hooks/device/useDayFormatter';
import type { CaseState } from '@/stains/interfaces/case.interface';
import type { CaseListItem } from '@/stains/interfaces/repository.interface';

/** Display order: the cases that need attention come first. */
const STATE_FILTERS: CaseState[] = ['in_progress', 'paused', 'triage', 'completed', 'stopped'];

/** Returns the day of the last readable case before index. */
function findPreviousDayNumber(items: CaseListItem[], index: number): number | null {
  if (index === 0) {
    return null;
  }
  const item = items[index - 1];
  return item.state === 'unreadable'
    ? findPreviousDayNumber(items, index - 1)
    : getDayNumber(new Date(item.createdAt));
}

export function HistoryPage() {
  const { t } = useTranslation();
  const isStacked = useRoute().name === 'StackedHistory';
  const formatDay = useDayFormatter();
  const [stateFilter, setStateFilter] = useState<CaseState | null>(null);
  const historyQuery = useCaseHistory(stateFilter);
  const summaries = historyQuery.data?.pages.flat() ?? [];
  const showsFilters =
    stateFilter !== null || summaries.length > 0 || historyQuery.isPlaceholderData;

  function loadNextPage() {
    if (historyQuery.hasNextPage && !historyQuery.isFetching && !historyQuery.isError) {
      historyQuery.fetchNextPage();
    }
  }

  function renderCase({ item, index }: ListRenderItemInfo<CaseListItem>) {
    if (item.state === 'unreadable') {
      return <UnreadableCaseRow caseId={item.id} />;
    }
    const createdAt = new Date(item.createdAt);
    const startsDay = findPreviousDayNumber(summaries, index) !== getDayNumber(createdAt);
    return (
      <>
        {startsDay && (
          <View className="pb-2 pt-1">
            <Overline text={formatDay(createdAt, 'longDay')} />
          </View>
        )}
        <CaseRow summary={item} />
      </>
    );
  }

  function renderEmptyMessage() {
    if (historyQuery.data === undefined || historyQuery.isPlaceholderData) {
      return <QueryFallback isError={historyQuery.isError} />;
    }
    if (stateFilter === null) {
      return <SwatchMessage icon="time" title={t('history.empty')} />;
    }
    return (
      <SwatchMessage icon="options" title={t('history.noMatch')}>
        <ActionButton
          variant="outline"
          label={t('history.showAll')}
          onPress={() => setStateFilter(null)}
        />
      </SwatchMessage>
    );
  }

  function renderLoadError() {
    const { isFetching, isFetchNextPageError, fetchNextPage, refetch } = historyQuery;
    return (
      <View className="gap-2 pt-3">
        <ErrorNotice text={t('history.loadFailed')} />
        <RetryReadButton
          isRefetching={isFetching}
          onRetry={isFetchNextPageError ? fetchNextPage : refetch}
        />
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        leading={isStacked && <BackButton />}
        title={t('tabs.history')}
        titleSize="title"
      />
      {showsFilters && (
        <FilterBar
          label={t('history.stateFilter')}
          options={STATE_FILTERS}
          getOptionLabel={state => (state === null ? t('common.all') : t(`states.${state}`))}
          value={stateFilter}
          onChange={setStateFilter}
        />
      )}
      <CardList
        scrollResetKey={stateFilter}
        data={summaries}
        keyExtractor={summary => summary.id}
        renderItem={renderCase}
        ListEmptyComponent={renderEmptyMessage()}
        ListFooterComponent={
          historyQuery.isError && summaries.length > 0 ? renderLoadError() : null
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
      />
    </Screen>
  );
}
