'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget, type WidgetInfo } from 'react-native-android-widget';

import { formatPictureSvg, type WidgetCard } from '@/domain/widgets';
import { DISPLAY_FONT_FAMILY } from '@/theme/typography';
import { computeValueFontSize, WIDGET_STYLE } from '@/theme/widget-style';

const MIN_WIDE_ASPECT_RATIO = 1.4;
const SINGLE_LINE = { maxLines: 1, truncate: 'END' } as const;
const COLUMN_STYLE = { flex: 1, width: 0, height: 'match_parent' } as const;

interface LayoutProps {
  card: WidgetCard;
  size: Pick<WidgetInfo, 'width' | 'height'>;
}

interface PartProps {
  card: WidgetCard;
  sizeName: 'small' | 'wide';
}

/** Draws either widget. The library calls components as plain functions, so they can use no hook. */
export function AndroidWidgetLayout({ card, size }: LayoutProps): ReactElement {
  const { topColor, bottomColor, cornerRadius } = WIDGET_STYLE;
  const sizeName = size.width > size.height * MIN_WIDE_ASPECT_RATIO ? 'wide' : 'small';
  const { paddingVertical, paddingHorizontal } = WIDGET_STYLE[sizeName];
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: card.url }}
      accessibilityLabel={`${card.heading}, ${card.summary}`}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        paddingVertical,
        paddingHorizontal,
        borderRadius: cornerRadius,
        backgroundGradient: { from: topColor, to: bottomColor, orientation: 'TOP_BOTTOM' },
      }}
    >
      <MainColumn card={card} sizeName={sizeName} />
      {sizeName === 'wide' && (
        <FlexWidget style={COLUMN_STYLE}>
          <Picture card={card} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

function MainColumn({ card, sizeName }: PartProps): ReactElement {
  const { headingSize, captionSize } = WIDGET_STYLE[sizeName];
  return (
    <FlexWidget style={COLUMN_STYLE}>
      <TextWidget
        {...SINGLE_LINE}
        text={card.heading}
        style={{ fontSize: headingSize, fontWeight: '600', color: card.accentColor }}
      />
      <FlexWidget style={{ flex: 1, width: 'match_parent', height: 0 }}>
        {sizeName === 'small' && <Picture card={card} />}
      </FlexWidget>
      {card.value !== '' && <ValueRow card={card} sizeName={sizeName} />}
      <TextWidget
        {...SINGLE_LINE}
        text={card.caption}
        style={{ fontSize: captionSize, color: WIDGET_STYLE.primaryColor }}
      />
      {sizeName === 'wide' && (
        <TextWidget
          {...SINGLE_LINE}
          text={card.detail}
          style={{ fontSize: headingSize, color: WIDGET_STYLE.secondaryColor }}
        />
      )}
    </FlexWidget>
  );
}

function ValueRow({ card, sizeName }: PartProps): ReactElement {
  const { valueSize, captionSize } = WIDGET_STYLE[sizeName];
  return (
    <FlexWidget style={{ flexDirection: 'row', flexGap: WIDGET_STYLE.unitGap }}>
      <TextWidget
        {...SINGLE_LINE}
        text={card.value}
        allowFontScaling={false}
        style={{
          fontFamily: DISPLAY_FONT_FAMILY,
          fontSize: computeValueFontSize(card.value, valueSize),
          color: WIDGET_STYLE.primaryColor,
        }}
      />
      <TextWidget
        {...SINGLE_LINE}
        text={card.unit}
        style={{ fontSize: captionSize, color: WIDGET_STYLE.secondaryColor }}
      />
    </FlexWidget>
  );
}

function Picture({ card }: { card: WidgetCard }): ReactElement {
  return (
    <SvgWidget
      svg={formatPictureSvg(card.picture)}
      style={{ width: 'match_parent', height: 'match_parent' }}
    />
  );
}
