import { createContext, type ReactNode, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '@/theme/typography';

import { useColors } from './theme';

const MAX_LIMITED_FONT_SCALE = 1.5;

const MaxFontScaleContext = createContext(Infinity);

/** Limits the growth of all text in `children`, for bars and overlays with little room. */
export function LimitedFontScale({ children }: { children: ReactNode }): ReactNode {
  return <MaxFontScaleContext value={MAX_LIMITED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for figures that change while they are read. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  const maxFontScale = Math.min(
    maxFontSizeMultiplier ?? getMaxFontScale(variant),
    use(MaxFontScaleContext),
  );
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
