import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { describeLimit } from '@/components/purchase/limit-text';
import { findExceededLimit } from '@/domain/entitlement';
import { type GeneratorQuery, widenQuery } from '@/domain/generator';
import { useIsPro } from '@/state/purchase/use-is-pro';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconTile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

import { explainNoResults } from './generator-text';
import type { SearchStatus } from './use-search';

const ILLUSTRATION_SIZE = 64;

const STATUS_MESSAGES = {
  idle: 'Tap Generate to list them.',
  searching: 'Searching…',
  complete: 'That is every pattern within these limits.',
};

interface ResultsFooterProps {
  query: GeneratorQuery;
  status: SearchStatus;
  onSearch: (query: GeneratorQuery) => void;
}

/** Shows the idle, searching, empty or complete state below the rows. */
export function ResultsFooter({ query, status, onSearch }: ResultsFooterProps): ReactNode {
  const colors = useColors();
  const exceededLimit = findExceededLimit(query, useIsPro());
  const countStore = useStores().generator.getResultCountStore(query);
  const isEmpty = useStore(countStore, ({ count, isComplete }) => isComplete && count === 0);

  if (isEmpty || status === 'empty') {
    return (
      <EmptyState
        illustration={<IconTile icon={SearchX} size={ILLUSTRATION_SIZE} />}
        title="No patterns fit these limits"
        message={explainNoResults(query)}
      >
        <WidenButton query={query} onSearch={onSearch} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.footer}>
      {status === 'searching' && <ActivityIndicator color={colors.accentText} />}
      <Text color="textSecondary" align="center">
        {exceededLimit ? describeLimit(exceededLimit) : STATUS_MESSAGES[status]}
      </Text>
      {status === 'complete' && <WidenButton query={query} onSearch={onSearch} />}
    </View>
  );
}

/** Offers a throw beyond the free limit only when the period cannot grow. */
function findWiderQuery(query: GeneratorQuery, isPro: boolean): GeneratorQuery | null {
  const widerQuery = widenQuery(query);
  if (!widerQuery || widerQuery.periodMax === query.periodMax) return widerQuery;
  return findExceededLimit(widerQuery, isPro)
    ? { ...query, periodMax: widerQuery.periodMax }
    : widerQuery;
}

function WidenButton({ query, onSearch }: Omit<ResultsFooterProps, 'status'>): ReactNode {
  const widerQuery = findWiderQuery(query, useIsPro());
  if (!widerQuery) return null;
  return (
    <View style={styles.widenAction}>
      <Button
        label="Widen the limits"
        variant="secondary"
        size="small"
        onPress={() => onSearch(widerQuery)}
      />
      <Text variant="caption" color="textSecondary" align="center">
        Tries throws up to {widerQuery.maxThrow} and periods up to {widerQuery.periodMax}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.xl },
  widenAction: { alignItems: 'center', gap: SPACING.sm },
});
