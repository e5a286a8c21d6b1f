import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { formatPictureSvg, type WidgetCard } from '@/domain/widgets';
import { SPACING } from '@/theme/metrics';
import { computeValueFontSize, WIDGET_STYLE } from '@/theme/widget-style';
import { Text } from '@/ui/text';

import { StageGradient } from './stage-gradient';

const MAX_SIZE = 200;
const SINGLE_LINE = { numberOfLines: 1, allowFontScaling: false };

/** A picture of a small home-screen widget. */
export function WidgetPreview({ card }: { card: WidgetCard }): ReactNode {
  const valueSize = computeValueFontSize(card.value, WIDGET_STYLE.small.valueSize);
  return (
    <View
      accessible
      role="img"
      aria-label={`${card.heading} widget, ${card.summary}`}
      style={styles.widget}
    >
      <StageGradient />
      <View style={styles.content}>
        <Text
          {...SINGLE_LINE}
          variant="micro"
          style={[styles.heading, { color: card.accentColor }]}
        >
          {card.heading}
        </Text>
        <View style={styles.picture}>
          <SvgXml xml={formatPictureSvg(card.picture)} width="100%" height="100%" />
        </View>
        {card.value !== '' && (
          <View style={styles.valueRow}>
            <Text
              {...SINGLE_LINE}
              variant="heading"
              style={[styles.value, { fontSize: valueSize }]}
            >
              {card.value}
            </Text>
            <Text {...SINGLE_LINE} variant="caption" style={styles.unit}>
              {card.unit}
            </Text>
          </View>
        )}
        <Text {...SINGLE_LINE} variant="caption" style={styles.caption}>
          {card.caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    flex: 1,
    aspectRatio: 1,
    maxWidth: MAX_SIZE,
    borderRadius: WIDGET_STYLE.cornerRadius,
    overflow: 'hidden',
  },
  content: {
    flex: 1,
    paddingVertical: WIDGET_STYLE.small.paddingVertical,
    paddingHorizontal: WIDGET_STYLE.small.paddingHorizontal,
  },
  heading: { fontSize: WIDGET_STYLE.small.headingSize },
  picture: { flex: 1 },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  value: { flexShrink: 1, color: WIDGET_STYLE.primaryColor },
  unit: { color: WIDGET_STYLE.secondaryColor },
  caption: { color: WIDGET_STYLE.primaryColor },
});
