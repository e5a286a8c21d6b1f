import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GeneratorQuery } from '@/domain/generator';
import { SPACING } from '@/theme/metrics';
import { CardSegment } from '@/ui/card';
import { CONTENT_COLUMN_STYLE, NO_SCROLL_ANCHORING, Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';

import { QueryForm } from './query-form';
import { ResultRow } from './result-row';
import { ResultsFooter } from './results-footer';
import { ResultsToolbar } from './results-toolbar';
import { MIN_RESULTS_HEIGHT, useResultsScroll } from './use-results-scroll';
import { useSearch } from './use-search';

export function GeneratorScreen(): ReactNode {
  const { query, status, notations, startSearch, loadNextPage } = useSearch();
  const { listRef, setToolbarHeight, scheduleScrollToResults } = useResultsScroll();

  async function showResults(nextQuery: GeneratorQuery): Promise<void> {
    if (await startSearch(nextQuery)) scheduleScrollToResults();
  }

  return (
    <Screen isTab>
      <FlashList
        ref={listRef}
        testID="generator-results"
        data={notations}
        keyExtractor={(notation) => notation}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === notations.length - 1}>
            <ResultRow notation={item} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <>
            <View style={styles.form}>
              <SectionHeader variant="largeTitle" title="Generator" />
              <QueryForm query={query} onGenerate={() => showResults(query)} />
            </View>
            <View onLayout={({ nativeEvent }) => setToolbarHeight(nativeEvent.layout.height)}>
              <ResultsToolbar query={query} />
            </View>
          </>
        }
        ListFooterComponent={<ResultsFooter query={query} status={status} onSearch={showResults} />}
        ListFooterComponentStyle={notations.length === 0 && styles.footerWithoutRows}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN_STYLE, paddingBottom: SPACING.xl },
  // Keeps the scroll offset, so that the form does not move when a change of query clears the rows.
  footerWithoutRows: { minHeight: MIN_RESULTS_HEIGHT + SPACING.xxl },
  form: { gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
