import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { LESSONS } from '@/domain/library';
import { SPACING } from '@/theme/metrics';
import { NavigationBar } from '@/ui/navigation-bar';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/screen';
import { Text } from '@/ui/text';

import { ExamplePlayer } from './example-player';
import { LessonActions } from './lesson-actions';
import { LessonInstructions } from './lesson-instructions';

const MIN_SCENE_HEIGHT = 184;
/** The height of everything but the scene, which takes the remainder of a tall window. */
const RESERVED_HEIGHT = 616;

export function LessonScreen(): ReactNode {
  const { lessonId } = useLocalSearchParams();
  const { height } = useWindowDimensions();
  const lessonIndex = LESSONS.findIndex((lesson) => lesson.id === lessonId);
  if (lessonIndex === -1) return <Redirect href="/lessons" />;

  const lesson = LESSONS[lessonIndex];
  const sceneHeight = Math.max(Math.round(height) - RESERVED_HEIGHT, MIN_SCENE_HEIGHT);
  return (
    <Screen>
      <NavigationBar
        title={lesson.title}
        accessory={
          <Text
            variant="caption"
            color="textSecondary"
            align="right"
            maxFontSizeMultiplier={1.3}
            aria-label={`Lesson ${lessonIndex + 1} of ${LESSONS.length}`}
          >
            {lessonIndex + 1} of {LESSONS.length}
          </Text>
        }
      />
      <ScreenScrollView key={lesson.id} contentContainerStyle={styles.content}>
        <ExamplePlayer
          notation={lesson.notation}
          handStyle={lesson.handStyle}
          name={lesson.title}
          emphasis="motion"
          sceneHeight={sceneHeight}
        />
        <LessonInstructions lesson={lesson} />
      </ScreenScrollView>
      <ScreenFooter>
        <LessonActions lesson={lesson} nextLesson={LESSONS[lessonIndex + 1]} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
