import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link from 'lucide-react-native/icons/link';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { describeState } from '@/components/pattern-text';
import { describeSiteswapError } from '@/components/siteswap-error-text';
import { formatCount } from '@/domain/text';
import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { FirstLineBox } from '@/ui/first-line-box';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

import type { InvalidEntry, NonEmptyEntry, PatternEntry } from './entry';

/** The status is announced once typing pauses for this long. */
const ANNOUNCEMENT_DELAY_MS = 900;

interface EntryDescription {
  readonly icon: LucideIcon;
  readonly color: ColorName;
  readonly title: string;
  readonly detail: string;
}

export function EntryStatus({ entry }: { entry: NonEmptyEntry }): ReactNode {
  const { icon, color, title, detail } = describeEntry(entry);
  const announcement = `${title}. ${detail}`;

  useEffect(() => {
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(announcement),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [announcement]);

  return (
    <View accessible style={styles.status}>
      <FirstLineBox variant="label">
        <Icon icon={icon} color={color} size={20} />
      </FirstLineBox>
      <View style={styles.labels}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

function describeEntry(entry: NonEmptyEntry): EntryDescription {
  switch (entry.kind) {
    case 'link':
      return {
        icon: Link,
        color: 'accentText',
        title: 'Pattern link',
        detail: 'Open it to see the pattern.',
      };
    case 'pattern':
      return describePatternEntry(entry);
    case 'invalid':
      return describeInvalidEntry(entry);
  }
}

function describePatternEntry({ siteswap, trick }: PatternEntry): EntryDescription {
  const objectCountText = formatCount(siteswap.objectCount, 'object');
  if (trick) {
    return {
      icon: BookOpen,
      color: 'success',
      title: trick.name,
      detail: `${objectCountText} · siteswap ${siteswap.notation}`,
    };
  }
  return {
    icon: CircleCheck,
    color: 'success',
    title: 'Valid',
    detail: `${objectCountText} · period ${siteswap.period} · ${describeState(siteswap)}`,
  };
}

function describeInvalidEntry({ error }: InvalidEntry): EntryDescription {
  const { title, detail } = describeSiteswapError(error);
  const isWord = error.code === 'syntax' && error.cause === 'word';
  return {
    icon: CircleAlert,
    color: 'error',
    title: isWord ? 'Not a siteswap or a known trick' : title,
    detail,
  };
}

const styles = StyleSheet.create({
  // As tall as the row of examples that it replaces on the first keystroke.
  status: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  labels: { flex: 1 },
});
