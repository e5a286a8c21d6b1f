import {
  AccessoryWidgetBackground,
  Capsule,
  HStack,
  Image,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  offset,
  padding,
  rotationEffect,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetCard } from '@/domain/widgets';
import type { WIDGET_STYLE } from '@/theme/widget-style';

interface LayoutProps {
  card?: WidgetCard;
  style?: typeof WIDGET_STYLE;
}

/**
 * Draws either widget in every family.
 *
 * Babel turns this function into a string that the widget extension evaluates, with the SwiftUI
 * names above as globals. It can use no other module value, so its helpers are nested. The
 * extension applies the modifiers of a `Text` twice, so padding and offsets belong on stacks.
 */
export function IosWidgetLayout(props: LayoutProps, environment: WidgetEnvironment): ReactElement {
  'widget';

  // WidgetKit draws its redacted placeholder with empty props.
  if (!props.card || !props.style) {
    return (
      <VStack modifiers={[containerBackground('clear', 'widget')]}>
        <Text>Juggling</Text>
      </VStack>
    );
  }
  const card = props.card;
  const style = props.style;
  const isWide = environment.widgetFamily === 'systemMedium';
  const sizes = isWide ? style.wide : style.small;

  function renderText(text: string, size: number, color: string): ReactElement | null {
    if (text === '') return null;
    const isLarge = size > style.wide.captionSize;
    const textFont = font({ size, weight: isLarge ? 'bold' : 'semibold', design: 'rounded' });
    const minScale = minimumScaleFactor(isLarge ? 0.6 : 0.85);
    return (
      <Text modifiers={[textFont, foregroundStyle(color), lineLimit(1), minScale]}>{text}</Text>
    );
  }

  function renderValue(valueSize: number, unitSize: number): ReactElement {
    return (
      <HStack alignment="firstTextBaseline" spacing={style.unitGap}>
        {renderText(card.value, valueSize, style.primaryColor)}
        {renderText(card.unit, unitSize, style.secondaryColor)}
      </HStack>
    );
  }

  /** The frame's height is flexible, so a short widget overlaps the margins and clips no text. */
  function renderPicture(height: number): ReactElement {
    const width = height * card.picture.aspectRatio;
    return (
      <ZStack modifiers={[frame({ width }), frame({ minHeight: 0, maxHeight: Infinity })]}>
        {card.picture.capsules.map((capsule, index) => (
          <Capsule
            key={index}
            cornerStyle="circular"
            modifiers={[
              foregroundStyle(capsule.color),
              frame({ width: capsule.length * height, height: capsule.thickness * height }),
              rotationEffect(capsule.angleDegrees),
              offset({ x: capsule.x * height - width / 2, y: (capsule.y - 0.5) * height }),
            ]}
          />
        ))}
      </ZStack>
    );
  }

  function renderHomeScreen(): ReactElement {
    const fill = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' });
    const inset = padding({ vertical: sizes.paddingVertical, horizontal: sizes.paddingHorizontal });
    return (
      <HStack spacing={style.columnGap} modifiers={[inset]}>
        <VStack alignment="leading" spacing={0} modifiers={[fill]}>
          {renderText(card.heading, sizes.headingSize, card.accentColor)}
          {isWide ? (
            <Spacer />
          ) : (
            <HStack modifiers={[frame({ maxWidth: Infinity })]}>
              {renderPicture(sizes.pictureHeight + (card.value === '' ? sizes.valueSize : 0))}
            </HStack>
          )}
          {renderValue(sizes.valueSize, sizes.captionSize)}
          {renderText(card.caption, sizes.captionSize, style.primaryColor)}
          {isWide && renderText(card.detail, sizes.headingSize, style.secondaryColor)}
        </VStack>
        {isWide && renderPicture(sizes.pictureHeight / card.picture.aspectRatio)}
      </HStack>
    );
  }

  function renderCircular(): ReactElement {
    const circular = style.circular;
    const isFavorite = card.unit === '';
    const iconSize = card.value === '' ? circular.largeIconSize : circular.smallIconSize;
    return (
      <ZStack>
        <AccessoryWidgetBackground />
        <VStack spacing={0} modifiers={[padding({ all: circular.padding })]}>
          {isFavorite && <Image systemName="heart.fill" size={iconSize} />}
          {renderText(card.value, circular.valueSize, style.primaryColor)}
          {renderText(card.unit, circular.unitSize, style.primaryColor)}
        </VStack>
      </ZStack>
    );
  }

  function renderRectangular(): ReactElement {
    const rectangular = style.rectangular;
    const fill = frame({ maxWidth: Infinity, alignment: 'leading' });
    return (
      <VStack alignment="leading" spacing={0} modifiers={[fill]}>
        {renderText(card.heading, rectangular.headingSize, style.primaryColor)}
        {renderValue(rectangular.valueSize, rectangular.captionSize)}
        {renderText(card.caption, rectangular.captionSize, style.primaryColor)}
      </VStack>
    );
  }

  function renderFamily(): ReactElement {
    switch (environment.widgetFamily) {
      case 'accessoryInline':
        return <Text>{card.summary}</Text>;
      case 'accessoryCircular':
        return renderCircular();
      case 'accessoryRectangular':
        return renderRectangular();
      default:
        return renderHomeScreen();
    }
  }

  const isLockScreen = environment.widgetFamily.startsWith('accessory');
  const gradient = {
    type: 'linearGradient' as const,
    colors: [style.topColor, style.bottomColor],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 0, y: 1 },
  };
  const backgroundStyle = isLockScreen ? 'clear' : gradient;
  const rootModifiers = [
    // iOS 16 has neither content margins nor container backgrounds.
    environment.widgetContentMargins
      ? containerBackground(backgroundStyle, 'widget')
      : background(backgroundStyle),
    widgetURL(card.url),
    accessibilityElement('ignore'),
    accessibilityLabel(card.heading + ', ' + card.summary),
  ];
  return <ZStack modifiers={rootModifiers}>{renderFamily()}</ZStack>;
}
