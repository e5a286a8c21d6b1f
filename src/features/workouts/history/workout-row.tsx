import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatCatches,
  formatKcal,
  formatRoundedDuration,
  formatSpokenDuration,
  formatStartTime,
  getPatternTitle,
} from '@/components/workout/workout-text';
import type { Workout } from '@/domain/workout';
import { SPACING } from '@/theme/metrics';
import { Icon } from '@/ui/icon';
import { ROW_THUMBNAIL_SIZE } from '@/ui/list-row';
import { CARD_ROW_STYLE } from '@/ui/row-style';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { PatternTitle } from '../pattern/pattern-title';
import { WorkoutThumbnail } from '../pattern/workout-thumbnail';

interface WorkoutRowProps {
  workout: Workout;
  today: Date;
  isPersonalBest: boolean;
}

/** Returns the best run and the notes as one line, which is empty without either. */
function formatDetails({ bestRunCatches, notes }: Workout): string {
  const bestRun = bestRunCatches === null ? '' : formatCatches(bestRunCatches);
  return [bestRun, notes.replace(/\s+/g, ' ')].filter(Boolean).join(' · ');
}

export const WorkoutRow = memo(function WorkoutRow({
  workout,
  today,
  isPersonalBest,
}: WorkoutRowProps): ReactNode {
  const { id, activeSeconds, kcal } = workout;
  const summary = `${formatStartTime(workout, today)} · ${formatKcal(kcal)}\u00a0kcal`;
  const details = formatDetails(workout);
  const spokenParts = [
    getPatternTitle(workout),
    formatSpokenDuration(activeSeconds),
    summary,
    isPersonalBest ? 'personal best' : '',
    details,
  ];

  return (
    <Touchable
      label={spokenParts.filter(Boolean).join(', ')}
      pressEffect="opacity"
      onPress={() => router.navigate({ pathname: '/workout/[id]', params: { id } })}
      style={CARD_ROW_STYLE}
    >
      <WorkoutThumbnail pattern={workout} size={ROW_THUMBNAIL_SIZE} />
      <View style={styles.fill}>
        <View style={styles.titleLine}>
          <PatternTitle pattern={workout} style={styles.fill} />
          <Text variant="figure">{formatRoundedDuration(activeSeconds)}</Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
        {details !== '' && <DetailsLine text={details} isPersonalBest={isPersonalBest} />}
      </View>
    </Touchable>
  );
});

interface DetailsLineProps {
  text: string;
  isPersonalBest: boolean;
}

function DetailsLine({ text, isPersonalBest }: DetailsLineProps): ReactNode {
  return (
    <View style={styles.detailsLine}>
      {isPersonalBest && <Icon icon={Trophy} color="accentText" size={13} />}
      <Text
        variant="caption"
        color={isPersonalBest ? 'accentText' : 'textSecondary'}
        numberOfLines={1}
        style={styles.fill}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  detailsLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  fill: { flex: 1 },
});
