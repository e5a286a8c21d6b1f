import { Redirect, router, useLocalSearchParams } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { type Lesson, LESSONS } from '@/domain/library';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { NavigationBar } from '@/ui/navigation-bar';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/screen';
import { Text } from '@/ui/text';

import { ExamplePlayer } from './example-player';
import { LessonInstructions } from './lesson-instructions';

function LessonActions({ lesson, nextLesson }: { lesson: Lesson; nextLesson?: Lesson }): ReactNode {
  const { learnedLessons } = useStores();
  const isLearned = useStore(learnedLessons, (state) => state.value.includes(lesson.id));

  function continueLessons(): void {
    if (nextLesson) router.setParams({ lessonId: nextLesson.id });
    else router.dismissTo('/lessons');
  }

  if (!isLearned) {
    return (
      <Button
        label="Mark as learned"
        icon={Check}
        onPress={() => learnedLessons.setLearned(lesson.id, true)}
      />
    );
  }
  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label="Learned"
        accessibilityLabel="Learned. Remove the mark"
        icon={Check}
        onPress={() => learnedLessons.setLearned(lesson.id, false)}
      />
      <Button
        label={nextLesson ? 'Next lesson' : 'All lessons'}
        icon={ArrowRight}
        onPress={continueLessons}
        style={styles.mainAction}
      />
    </View>
  );
}

export function LessonScreen(): ReactNode {
  const { lessonId } = useLocalSearchParams();
  const lessonIndex = LESSONS.findIndex((lesson) => lesson.id === lessonId);
  if (lessonIndex === -1) return <Redirect href="/lessons" />;

  const lesson = LESSONS[lessonIndex];
  return (
    <Screen>
      <NavigationBar
        title={lesson.title}
        accessory={
          <Text
            variant="caption"
            color="textSecondary"
            align="right"
            aria-label={`Lesson ${lessonIndex + 1} of ${LESSONS.length}`}
          >
            {lessonIndex + 1}/{LESSONS.length}
          </Text>
        }
      />
      <ScreenScrollView key={lesson.id} contentContainerStyle={styles.content}>
        <ExamplePlayer notation={lesson.notation} handStyle={lesson.handStyle} emphasis="motion" />
        <LessonInstructions lesson={lesson} />
      </ScreenScrollView>
      <ScreenFooter>
        <LessonActions lesson={lesson} nextLesson={LESSONS[lessonIndex + 1]} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  mainAction: { flexGrow: 1 },
});
