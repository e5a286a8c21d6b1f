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

function getGroupLabel({ objectCount }: Trick): string {
  if (objectCount <= 2) return '1–2';
  return objectCount >= 6 ? '6+' : String(objectCount);
}

const GROUP_OPTIONS = [...new Set(TRICKS.map(getGroupLabel))].map((label) => ({
  value: label,
  label,
}));

function TricksByLevel({ tricks }: { tricks: readonly Trick[] }): ReactNode {
  const levels = TRICK_LEVELS.filter((level) => tricks.some((trick) => trick.level === level));
  // The first level fills the screen; the others follow in a render that a touch can interrupt.
  const renderedLevelCount = useDeferredValue(levels.length, 1);
  return levels.slice(0, renderedLevelCount).map((level) => (
    <View key={level} style={styles.level}>
      <Text role="heading" variant="label" color="textSecondary">
        {LEVEL_LABELS[level]}
      </Text>
      <TrickList tricks={tricks.filter((trick) => trick.level === level)} />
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
