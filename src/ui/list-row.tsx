import type { ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';

import { RowChevron } from './row-chevron';
import { CARD_ROW_STYLE } from './row-style';
import { Text } from './text';
import { Touchable } from './touchable';

export const ROW_THUMBNAIL_SIZE = 48;

interface ListRowProps extends Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'accessibilityHint' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  title: string;
  titleVariant?: TextVariant;
  maxTitleLineCount?: number;
  subtitle?: string;
  leading?: ReactNode;
  /** Passive content at the end of the row. A pressable row without `action` defaults to a chevron. */
  trailing?: ReactNode;
  /** A separate control after the row, outside its touch target. */
  action?: ReactNode;
}

export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  maxTitleLineCount = 2,
  subtitle,
  leading,
  trailing,
  action,
  ...pressableProps
}: ListRowProps): ReactNode {
  const isPressable = Boolean(pressableProps.onPress);
  const contentStyle = [styles.content, action ? styles.contentBeforeAction : null];
  const content = (
    <>
      {leading}
      <View style={styles.labels}>
        <Text variant={titleVariant} numberOfLines={maxTitleLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (isPressable && !action && <RowChevron />)}
    </>
  );
  return (
    <View style={[styles.row, action ? styles.rowWithAction : null]}>
      {isPressable ? (
        <Touchable
          label={subtitle ? `${title}, ${subtitle}` : title}
          pressEffect="opacity"
          style={contentStyle}
          {...pressableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithAction: { paddingRight: SPACING.sm },
  content: { ...CARD_ROW_STYLE, flex: 1, minHeight: 56 },
  contentBeforeAction: { paddingRight: SPACING.xs },
  labels: { flex: 1 },
});
