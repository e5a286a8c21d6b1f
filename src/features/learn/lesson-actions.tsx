import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Lesson } from '@/domain/library';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { useDoubleTapGuard } from '@/ui/use-double-tap-guard';

interface LessonActionsProps {
  lesson: Lesson;
  /** `undefined` for the last lesson. */
  nextLesson: Lesson | undefined;
}

export function LessonActions({ lesson, nextLesson }: LessonActionsProps): ReactNode {
  const { learnedLessons } = useStores();
  const isLearned = useStore(learnedLessons, (state) => state.value.includes(lesson.id));
  const isDoubleTap = useDoubleTapGuard();

  function toggleLearned(): void {
    if (!isDoubleTap('learned')) learnedLessons.setLearned(lesson.id, !isLearned);
  }

  function openNextLesson(): void {
    if (isDoubleTap('next')) return;
    if (nextLesson) router.setParams({ lessonId: nextLesson.id });
    else router.dismissTo('/lessons');
  }

  return (
    <View style={styles.actions}>
      <Button
        variant={isLearned ? 'secondary' : 'primary'}
        label={isLearned ? 'Learned' : 'Mark as learned'}
        accessibilityLabel={isLearned ? 'Learned. Remove the mark' : undefined}
        icon={isLearned ? Check : undefined}
        onPress={toggleLearned}
        style={styles.learnedButton}
      />
      <Button
        variant={isLearned ? 'primary' : 'secondary'}
        label={nextLesson ? 'Next' : 'Finish'}
        accessibilityLabel={nextLesson && 'Next lesson'}
        icon={nextLesson && ArrowRight}
        onPress={openNextLesson}
        style={styles.trailingIcon}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  learnedButton: { flex: 1 },
  trailingIcon: { flexDirection: 'row-reverse' },
});
