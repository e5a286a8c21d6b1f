import { endOfMinute } from 'date-fns/endOfMinute';
import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useCurrentDate } from '@/components/use-current-date';
import { getRecentKey } from '@/state/pattern/recents-store';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { CardSegment } from '@/ui/card';
import { Text } from '@/ui/text';

import { formatViewedTime } from './format-viewed-time';
import { RecentRow } from './recent-row';
import { LearningLinks } from '../library/learning-links';

/** The rows in the first render of a launch. The others follow in an interruptible render. */
const INITIAL_ROW_COUNT = 4;

export function RecentList(): ReactNode {
  const recents = useStore(useStores().recents, (state) => state.value);
  const now = useCurrentDate(endOfMinute);
  const renderedRowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);

  if (recents.length === 0) {
    return (
      <>
        <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
          Enter a siteswap such as 3 or 531
        </Text>
        <LearningLinks />
      </>
    );
  }
  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <View>
        {recents.slice(0, renderedRowCount).map((recent, index) => (
          <Animated.View
            key={getRecentKey(recent)}
            entering={FadeIn}
            exiting={FadeOut}
            layout={LinearTransition}
          >
            <CardSegment isFirst={index === 0} isLast={index === recents.length - 1}>
              <RecentRow
                recent={recent}
                timeText={formatViewedTime(new Date(recent.viewedAt), now)}
              />
            </CardSegment>
          </Animated.View>
        ))}
      </View>
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: SPACING.xs },
});
