'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget, type WidgetInfo } from 'react-native-android-widget';

import { formatPictureSvg, type WidgetCard } from '@/domain/widgets';
import { DISPLAY_FONT_FAMILY } from '@/theme/typography';
import { computeValueFontSize, WIDGET_STYLE } from '@/theme/widget-style';

const MIN_WIDE_ASPECT_RATIO = 1.4;
const SINGLE_LINE = { maxLines: 1, truncate: 'END' } as const;

interface LayoutProps {
  card: WidgetCard;
  size: Pick<WidgetInfo, 'width' | 'height'>;
}

/** Draws either widget. The library calls it as a plain function, so it can use no hook. */
export function AndroidWidgetLayout({ card, size }: LayoutProps): ReactElement {
  const { topColor, bottomColor, primaryColor, secondaryColor, cornerRadius } = WIDGET_STYLE;
  const isWide = size.width > size.height * MIN_WIDE_ASPECT_RATIO;
  const { paddingVertical, paddingHorizontal, headingSize, valueSize, captionSize } =
    WIDGET_STYLE[isWide ? 'wide' : 'small'];
  const picture = (
    <SvgWidget
      svg={formatPictureSvg(card.picture)}
      style={{ width: 'match_parent', height: 'match_parent' }}
    />
  );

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
      <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent' }}>
        <TextWidget
          {...SINGLE_LINE}
          text={card.heading}
          style={{ fontSize: headingSize, fontWeight: '600', color: card.accentColor }}
        />
        <FlexWidget style={{ flex: 1, width: 'match_parent', height: 0 }}>
          {!isWide && picture}
        </FlexWidget>
        {card.value !== '' && (
          <FlexWidget style={{ flexDirection: 'row', flexGap: 4 }}>
            <TextWidget
              {...SINGLE_LINE}
              text={card.value}
              allowFontScaling={false}
              style={{
                fontFamily: DISPLAY_FONT_FAMILY,
                fontSize: computeValueFontSize(card.value, valueSize),
                color: primaryColor,
              }}
            />
            <TextWidget
              {...SINGLE_LINE}
              text={card.unit}
              style={{ fontSize: captionSize, color: secondaryColor }}
            />
          </FlexWidget>
        )}
        <TextWidget
          {...SINGLE_LINE}
          text={card.caption}
          style={{ fontSize: captionSize, color: primaryColor }}
        />
        {isWide && (
          <TextWidget
            {...SINGLE_LINE}
            text={card.detail}
            style={{ fontSize: headingSize, color: secondaryColor }}
          />
        )}
      </FlexWidget>
      {isWide && (
        <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent' }}>{picture}</FlexWidget>
      )}
    </FlexWidget>
  );
}
