import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { LearningLinks } from '@/components/library/learning-links';
import { PatternThumbnail } from '@/components/pattern-thumbnail';
import { useIsScreenVisible } from '@/components/player/use-is-screen-visible';
import { useServices } from '@/services/services-context';
import { getRecentKey } from '@/state/recents-store';
import { useStores } from '@/state/stores-context';
import { CardSegment } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

import { formatViewedTime } from './format-viewed-time';
import { RecentRow } from './recent-row';

const THUMBNAIL_SIZE = 48;
const TIME_REFRESH_INTERVAL_MS = 60_000;

export function RecentList(): ReactNode {
  const recents = useStore(useStores().recents, (state) => state.value);
  const now = useCurrentMinute();

  if (recents.length === 0) {
    return (
      <>
        <ListRow
          leading={<PatternThumbnail notation="531" size={THUMBNAIL_SIZE} />}
          title="Nothing here yet"
          subtitle="Enter a siteswap such as 3 or 531"
        />
        <LearningLinks />
      </>
    );
  }
  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <View>
        {recents.map((recent, index) => (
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

function useCurrentMinute(): Date {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const [now, setNow] = useState(() => clock.getCurrentDate());

  useEffect(() => {
    if (!isVisible) return undefined;
    let timeoutId = setTimeout(updateTime);
    function updateTime(): void {
      setNow(clock.getCurrentDate());
      timeoutId = setTimeout(updateTime, TIME_REFRESH_INTERVAL_MS);
    }
    return () => clearTimeout(timeoutId);
  }, [clock, isVisible]);

  return now;
}
