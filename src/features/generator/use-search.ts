import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { GeneratorQuery } from '@/domain/generator';
import { createResultListStore, type ResultList } from '@/state/generator/result-list-store';
import { useIsLocked } from '@/state/purchase/use-is-locked';
import { useStores } from '@/state/stores-context';

const PAGE_SIZE = 50;

export type SearchStatus = 'idle' | 'searching' | 'complete' | 'empty';

interface Search {
  query: GeneratorQuery;
  status: SearchStatus;
  notations: readonly string[];
  /** Makes `nextQuery` the query and lists it. Resolves `false` when a free limit prevents that. */
  startSearch(nextQuery: GeneratorQuery): Promise<boolean>;
  loadNextPage(): void;
}

function getStatus({ notations, isComplete }: ResultList): SearchStatus {
  if (!isComplete) return 'searching';
  return notations.length > 0 ? 'complete' : 'empty';
}

/**
 * Lists the results of the stored query, from the first render unless a free limit prevents it. A
 * change of query ends the search; blurring pauses it.
 */
export function useSearch(): Search {
  const { generator, unlock } = useStores();
  const query = useStore(generator, ({ value }) => value.query);
  const listStore = useMemo(() => createResultListStore(query), [query]);
  const resultList = useStore(listStore);
  const isLocked = useIsLocked(query);
  const [request, setRequest] = useState({ query, rowCount: isLocked ? 0 : PAGE_SIZE });
  const rowCount = request.query === query ? request.rowCount : 0;

  useFocusEffect(useCallback(() => listStore.loadResults(rowCount), [listStore, rowCount]));

  return {
    query,
    status: rowCount === 0 ? 'idle' : getStatus(resultList),
    notations: resultList.notations,
    async startSearch(nextQuery) {
      if (!(await unlock.requestAccess(nextQuery))) return false;
      if (nextQuery !== query) generator.changeQuery(nextQuery);
      setRequest({ query: generator.getState().value.query, rowCount: PAGE_SIZE });
      return true;
    },
    loadNextPage() {
      if (rowCount > 0) setRequest({ query, rowCount: resultList.notations.length + PAGE_SIZE });
    },
  };
}
