import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LibraryThumbnail } from '@/components/library-thumbnail';
import {
  computeLessonProgress,
  type Lesson,
  LESSON_CHAPTERS,
  type LessonChapter,
  LESSONS,
} from '@/domain/library';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { Card, CardSegment } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { NavigationBar } from '@/ui/navigation-bar';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { Text } from '@/ui/text';

function openLesson(lesson: Lesson): void {
  router.navigate(`/lessons/${lesson.id}`);
}

function ProgressCard({ learnedIds }: { learnedIds: readonly string[] }): ReactNode {
  const { learnedCount, nextLesson } = computeLessonProgress(learnedIds);
  const hasStarted = learnedCount > 0;
  return (
    <Card>
      <View style={styles.labels}>
        <Text variant="title">
          {hasStarted ? `${learnedCount} of ${LESSONS.length} learned` : 'Anyone can juggle'}
        </Text>
        <Text color="textSecondary">
          {nextLesson
            ? 'Ten minutes a day beats an hour a week. Drops are part of it.'
            : 'That is all of them. The library has plenty more to try.'}
        </Text>
      </View>
      {hasStarted && (
        <ProgressBar label="Lessons learned" progress={learnedCount / LESSONS.length} />
      )}
      {nextLesson && (
        <Button
          label={hasStarted ? `Next: ${nextLesson.title}` : 'Start with one ball'}
          icon={Play}
          isIconFilled
          onPress={() => openLesson(nextLesson)}
          style={styles.nextButton}
        />
      )}
    </Card>
  );
}

interface ChapterSectionProps {
  chapter: LessonChapter;
  learnedIds: readonly string[];
}

function ChapterSection({
  chapter: { title, summary, lessons },
  learnedIds,
}: ChapterSectionProps): ReactNode {
  return (
    <View>
      <View style={styles.chapterHeader}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
      </View>
      {lessons.map((lesson, index) => {
        const isLearned = learnedIds.includes(lesson.id);
        return (
          <CardSegment key={lesson.id} isFirst={index === 0} isLast={index === lessons.length - 1}>
            <ListRow
              title={lesson.title}
              subtitle={isLearned ? 'Learned' : lesson.goal}
              leading={<LibraryThumbnail pattern={lesson} />}
              trailing={isLearned ? <Icon icon={CircleCheck} color="success" /> : undefined}
              onPress={() => openLesson(lesson)}
            />
          </CardSegment>
        );
      })}
    </View>
  );
}

export function LessonsScreen(): ReactNode {
  const learnedIds = useStore(useStores().learnedLessons, (state) => state.value);
  return (
    <Screen>
      <NavigationBar title="Learn to juggle" />
      <ScreenScrollView reachesBottomEdge>
        <ProgressCard learnedIds={learnedIds} />
        {LESSON_CHAPTERS.map((chapter) => (
          <ChapterSection key={chapter.id} chapter={chapter} learnedIds={learnedIds} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  labels: { gap: SPACING.xs },
  nextButton: { marginTop: SPACING.xs },
  chapterHeader: { paddingVertical: SPACING.md },
});
