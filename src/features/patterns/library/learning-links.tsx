import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { computeLessonProgress, LESSONS } from '@/domain/library';
import { useStores } from '@/state/stores-context';
import { Card, Divider } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { ListRow, ROW_THUMBNAIL_SIZE } from '@/ui/list-row';

export function LearningLinks(): ReactNode {
  const learnedIds = useStore(useStores().learnedLessons, (state) => state.value);
  const { learnedCount } = computeLessonProgress(learnedIds);
  return (
    <Card isPadded={false}>
      <ListRow
        title="Learn to juggle"
        subtitle={
          learnedCount === 0
            ? `${LESSONS.length} short lessons`
            : `${learnedCount} of ${LESSONS.length} lessons learned`
        }
        leading={<IconTile icon={GraduationCap} size={ROW_THUMBNAIL_SIZE} />}
        onPress={() => router.navigate('/lessons')}
      />
      <Divider />
      <ListRow
        title="What is a siteswap?"
        subtitle="A two-minute guide"
        leading={<IconTile icon={BookOpen} size={ROW_THUMBNAIL_SIZE} />}
        onPress={() => router.navigate('/siteswap-guide')}
      />
    </Card>
  );
}
