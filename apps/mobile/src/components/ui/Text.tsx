import { colors, fontSizes } from '@downroute/theme';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { fonts } from '../../constants/fonts';
import { MAX_FONT_SCALE } from '../../constants/layout';

export const textStyles = StyleSheet.create({
  hero: { fontFamily: fonts.serif, fontSize: fontSizes.hero, lineHeight: 54, color: colors.text },
  display: { fontFamily: fonts.serif, fontSize: fontSizes.display, lineHeight: 37, color: colors.text },
  title: { fontFamily: fonts.serif, fontSize: fontSizes.title, lineHeight: 33, color: colors.text },
  heading: { fontFamily: fonts.serif, fontSize: fontSizes.heading, lineHeight: 26, color: colors.text },
  subheading: { fontSize: fontSizes.large, lineHeight: 23, fontWeight: '700', color: colors.text },
  strong: { fontSize: fontSizes.body, lineHeight: 21, fontWeight: '600', color: colors.text },
  body: { fontSize: fontSizes.body, lineHeight: 22, color: colors.text },
  small: { fontSize: fontSizes.small, lineHeight: 19, color: colors.textSoft },
  caption: { fontSize: fontSizes.caption, lineHeight: 17, color: colors.textSecondary },
  label: {
    fontFamily: fonts.monoBold,
    fontSize: fontSizes.label,
    lineHeight: 15,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
    color: colors.textSecondary,
  },
  mono: { fontFamily: fonts.mono, fontSize: fontSizes.small, lineHeight: 21, color: colors.text },
  value: { fontFamily: fonts.monoBold, fontSize: fontSizes.body, lineHeight: 21, color: colors.text },
  largeValue: { fontFamily: fonts.monoBold, fontSize: fontSizes.title, lineHeight: 33, color: colors.text },
  code: { fontFamily: fonts.code, fontSize: fontSizes.heading, lineHeight: 26, color: colors.text },
  clock: { fontFamily: fonts.sevenSegment, fontSize: fontSizes.large, lineHeight: 24, color: colors.text },
  largeClock: {
    fontFamily: fonts.sevenSegment,
    fontSize: fontSizes.display,
    lineHeight: 40,
    color: colors.text,
  },
});

/** Props that shrink a text to one line, where a break inside a number would change its meaning. */
export const SINGLE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true } as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], color !== undefined && { color }, align && { textAlign: align }, style]}
      {...props}
    />
  );
}
