import {Text as NativeText} from 'react-native';
import type {TextProps as NativeTextProps, TextStyle} from 'react-native';
import {fonts, typography, useTheme} from '../../theme';
import type {ColorName} from '../../theme';

export const MAX_FONT_SCALE = 2;
/** For text in a bar that stays on screen, which must leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.4;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fonts;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps) {
  const {colors} = useTheme();
  const fontFamily = weight ? fonts[weight] : typography[variant].fontFamily;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[typography[variant], {color: colors[color], fontFamily, textAlign: align}, style]}
    />
  );
}
