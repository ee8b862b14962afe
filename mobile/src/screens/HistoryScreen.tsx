import { useIsFocused } from '@react-navigation/native';
import { LONGEST_SEARCH, type HistoryFilter } from '@shikena/domain/history';
import { useInfiniteQuery } from '@tanstack/react-query';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { historyQuery } from '../api/history';
import { rowsOf } from '../api/pages';
import { Callout } from '../components/Common/Callout';
import { EmptyState } from '../components/Common/EmptyState';
import { IconButton } from '../components/Common/IconButton';
import { Column } from '../components/Common/Layout';
import { PagedList } from '../components/Common/PagedList';
import { ScreenFrame } from '../components/Common/ScreenFrame';
import { SearchField } from '../components/Common/SearchField';
import { FilterSheet } from '../components/History/FilterSheet';
import { HistoryRow } from '../components/History/HistoryRow';
import { NoTransactions } from '../components/Services/NoTransactions';
import { useSettled } from '../hooks/useSettled';
import { filterText } from '../wording/history';

const TYPING_PAUSE_MS = 400;

export function HistoryScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<HistoryFilter>({});
  const [filtering, setFiltering] = useState(false);
  const tooLong = search.length > LONGEST_SEARCH;
  const sought = useSettled(tooLong ? '' : search, TYPING_PAUSE_MS);
  // A tab stays mounted, and must not spend data while it is out of sight.
  const pages = useInfiniteQuery({ ...historyQuery(filter, sought), subscribed: useIsFocused() });
  const receipts = rowsOf(pages.data);
  const filterWords = filterText(filter);

  function apply(chosen: HistoryFilter): void {
    setFilter(chosen);
    setFiltering(false);
  }

  return (
    <ScreenFrame
      title="History"
      holdsList
      headerAction={<IconButton raised icon={ListFilter} label="Filter" onPress={() => setFiltering(true)} />}
    >
      <PagedList
        pages={pages}
        data={receipts}
        initialNumToRender={7}
        renderItem={({ item, index }) => <HistoryRow receipt={item} above={receipts[index - 1]} />}
        ListHeaderComponent={
          <Column gap="sm">
            <SearchField
              label="Reference or number"
              value={search}
              error={tooLong ? `A search has at most ${LONGEST_SEARCH} characters.` : undefined}
              onChangeText={setSearch}
            />
            {filterWords !== '' && (
              <Callout
                tone="brand"
                icon={ListFilter}
                message={filterWords}
                actions={[{ label: 'Clear filters', onPress: () => apply({}) }]}
              />
            )}
          </Column>
        }
        empty={
          filterWords || sought ? (
            <EmptyState
              icon={Search}
              title="Nothing matches"
              message="Check the reference or number, or clear the filters."
            />
          ) : (
            <NoTransactions />
          )
        }
      />
      {filtering && <FilterSheet filter={filter} onDone={apply} />}
    </ScreenFrame>
  );
}
