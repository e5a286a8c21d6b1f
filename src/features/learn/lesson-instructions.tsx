import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Lesson } from '@/domain/library';
import { RADII, SPACING } from '@/theme/metrics';
import { Card } from '@/ui/card';
import { FirstLineBox } from '@/ui/first-line-box';
import { IconTile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';

const STEP_NUMBER_SIZE = 24;

export function LessonInstructions({ lesson }: { lesson: Lesson }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.steps}>
        {lesson.steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <FirstLineBox variant="body">
              <View style={styles.stepNumber}>
                <Text variant="label" color="accentText" maxFontSizeMultiplier={1.2}>
                  {index + 1}
                </Text>
              </View>
            </FirstLineBox>
            <Text style={styles.fill}>{step}</Text>
          </View>
        ))}
      </View>
      <Card accessible style={styles.goal}>
        <IconTile icon={Target} />
        <View style={styles.fill}>
          <Text variant="caption" color="textSecondary">
            Your goal
          </Text>
          <Text variant="bodyStrong">{lesson.goal}</Text>
        </View>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: { gap: SPACING.md, paddingVertical: SPACING.xs },
  step: { flexDirection: 'row', gap: SPACING.md },
  stepNumber: {
    width: STEP_NUMBER_SIZE,
    height: STEP_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSurface,
  },
  goal: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  fill: { flex: 1 },
}));
