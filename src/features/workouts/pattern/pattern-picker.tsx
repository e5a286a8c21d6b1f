import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { describeSiteswapError } from '@/components/siteswap-error-text';
import { getPatternTitle } from '@/components/workout/workout-text';
import { NOTATION_LIMITS } from '@/domain/siteswap';
import type { WorkoutPattern } from '@/domain/workout';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { ROW_THUMBNAIL_SIZE } from '@/ui/list-row';
import { OptionRow } from '@/ui/option-row';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

import { findPatternOptions } from './pattern-options';
import { PatternTitle } from './pattern-title';
import { isSamePattern } from './workout-pattern';
import { WorkoutThumbnail } from './workout-thumbnail';

interface PatternPickerProps {
  selectedPattern: WorkoutPattern;
  onSelect: (pattern: WorkoutPattern) => void;
}

/** One field that takes a siteswap and searches the recents, favorites and library. */
export function PatternPicker({ selectedPattern, onSelect }: PatternPickerProps): ReactNode {
  const stores = useStores();
  const favorites = useStore(stores.favorites, (state) => state.value);
  const recents = useStore(stores.recents, (state) => state.value);
  const [text, setText] = useState('');
  const { groups, typedPattern, error } = findPatternOptions(text, favorites, recents);
  const errorText = error && describeSiteswapError(error);

  return (
    <>
      <TextField
        label="Siteswap or name"
        placeholder="Such as 531"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => typedPattern && onSelect(typedPattern)}
        errorMessage={errorText ? `${errorText.title}. ${errorText.detail}` : undefined}
        maxLength={NOTATION_LIMITS.characterCount}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {groups.map(({ title, patterns }) => (
        <View key={title} role="radiogroup" aria-label={title} style={styles.group}>
          <Text variant="label" color="textSecondary">
            {title}
          </Text>
          {patterns.map((pattern) => (
            <PatternOption
              key={`${pattern.patternNotation} ${pattern.handStyle} ${pattern.patternName}`}
              pattern={pattern}
              isSelected={isSamePattern(pattern, selectedPattern)}
              onPress={() => onSelect(pattern)}
            />
          ))}
        </View>
      ))}
    </>
  );
}

interface PatternOptionProps {
  pattern: WorkoutPattern;
  isSelected: boolean;
  onPress: () => void;
}

function PatternOption({ pattern, isSelected, onPress }: PatternOptionProps): ReactNode {
  return (
    <OptionRow label={getPatternTitle(pattern)} isSelected={isSelected} onPress={onPress}>
      <View style={styles.option}>
        <WorkoutThumbnail pattern={pattern} size={ROW_THUMBNAIL_SIZE} />
        <View style={styles.labels}>
          <PatternTitle pattern={pattern} />
          {pattern.patternName !== null && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              Siteswap {pattern.patternNotation}
            </Text>
          )}
        </View>
      </View>
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, paddingTop: SPACING.sm },
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
});
