import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { getMaxFontScale, TEXT_STYLES } from '@/theme/typography';
import { ClearButton } from '@/ui/clear-button';
import { Icon } from '@/ui/icon';
import { createThemedStyles, useColors } from '@/ui/theme';
import { useInputAppearance } from '@/ui/use-input-appearance';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const inputAppearance = useInputAppearance();
  return (
    <View style={styles.field}>
      <Icon icon={Search} color="textSecondary" size={18} />
      <TextInput
        aria-label="Search favourites"
        placeholder="Name or siteswap"
        {...inputAppearance}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== '' && <ClearButton label="Clear search" onPress={() => onChange('')} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceRaised,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.textPrimary,
    fontSize: TEXT_STYLES.body.fontSize,
  },
}));
