import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Trick, TRICK_LEVELS, type TrickLevel, TRICKS } from '@/domain/library';
import { SPACING } from '@/theme/metrics';
import { SectionHeader } from '@/ui/section-header';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';

import { LearningLinks } from './learning-links';
import { TrickList } from './trick-list';

const LEVEL_LABELS: Record<TrickLevel, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
  expert: 'Expert',
};

/**
 * The rows in the first render of a group. They fill a phone's screen, which keeps the scroll
 * offset. The others follow in an interruptible render.
 */
const INITIAL_ROW_COUNT = 10;

function getGroupLabel({ objectCount }: Trick): string {
  if (objectCount <= 2) return '1–2';
  return objectCount >= 6 ? '6+' : String(objectCount);
}

const GROUP_OPTIONS = [...new Set(TRICKS.map(getGroupLabel))].map((label) => ({
  value: label,
  label,
}));

function filterByLevel(tricks: readonly Trick[], level: TrickLevel): Trick[] {
  return tricks.filter((trick) => trick.level === level);
}

function TricksByLevel({ tricks }: { tricks: readonly Trick[] }): ReactNode {
  const renderedRowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  const sortedTricks = TRICK_LEVELS.flatMap((level) => filterByLevel(tricks, level));
  const renderedTricks = sortedTricks.slice(0, renderedRowCount);
  const levels = [...new Set(renderedTricks.map(({ level }) => level))];
  return levels.map((level) => (
    <View key={level} style={styles.level}>
      <Text role="heading" variant="label" color="textSecondary">
        {LEVEL_LABELS[level]}
      </Text>
      <TrickList tricks={filterByLevel(renderedTricks, level)} />
    </View>
  ));
}

/** The lessons, the guide and every trick. It does not scroll by itself. */
export function LibraryContent(): ReactNode {
  const [groupLabel, setGroupLabel] = useState('3');
  return (
    <View style={styles.content}>
      <LearningLinks />
      <View>
        <SectionHeader
          title="Tricks"
          accessory={
            <Text variant="caption" color="textSecondary">
              By number of objects
            </Text>
          }
        />
        <SegmentedControl
          label="Number of objects"
          options={GROUP_OPTIONS}
          value={groupLabel}
          onChange={setGroupLabel}
        />
      </View>
      <TricksByLevel
        key={groupLabel}
        tricks={TRICKS.filter((trick) => getGroupLabel(trick) === groupLabel)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  level: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
