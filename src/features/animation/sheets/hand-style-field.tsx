import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { listHandStyles } from '@/domain/simulation';
import type { Siteswap } from '@/domain/siteswap';
import { SPACING } from '@/theme/metrics';
import { Chip } from '@/ui/chip';
import { Text } from '@/ui/text';

interface HandStyleFieldProps {
  siteswap: Siteswap;
  handStyle: string;
  onChange: (handStyle: string) => void;
}

export function HandStyleField({ siteswap, handStyle, onChange }: HandStyleFieldProps): ReactNode {
  const handStyles = useMemo(() => listHandStyles(siteswap), [siteswap]);
  return (
    <View style={styles.field}>
      <Text>Hand style</Text>
      <View role="radiogroup" aria-label="Hand style" style={styles.options}>
        {handStyles.map(({ id, label }) => (
          <Chip key={id} label={label} isSelected={id === handStyle} onPress={() => onChange(id)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
