import {ActivityIndicator, StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {radii, sizes, useTheme} from '../../theme';
import type {ColorName} from '../../theme';
import {Icon} from '../display/Icon';
import type {IconName} from '../display/Icon';
import {MAX_BAR_FONT_SCALE, MAX_FONT_SCALE, Text} from '../display/Text';
import {useIsTextLarge} from '../display/useFontScale';
import {Touchable} from './Touchable';

interface VariantColors {
  background?: ColorName;
  foreground: ColorName;
  border?: ColorName;
}

const variants = {
  filled: {background: 'primary', foreground: 'onPrimary'},
  tonal: {background: 'primaryContainer', foreground: 'onPrimaryContainer'},
  neutral: {background: 'surfaceVariant', foreground: 'text'},
  outlined: {background: 'surface', foreground: 'text', border: 'outline'},
  danger: {background: 'danger', foreground: 'surface'},
  text: {foreground: 'primary'},
  /** The main action on a Hero. */
  inverse: {background: 'onGradient', foreground: 'onGradientInverse'},
  /** A secondary action on a Hero. */
  translucent: {background: 'gradientControl', foreground: 'onGradient'},
  /** The Save action of a header. */
  header: {background: 'onHeader', foreground: 'header'},
} satisfies Record<string, VariantColors>;

interface CommonProps {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof variants;
  /** Replaces the variant's text and icon colour. */
  color?: ColorName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface ButtonProps extends CommonProps {
  icon?: IconName;
  size?: 'regular' | 'small';
  /** For a label that needs its context, such as "Vote" in a list of polls. */
  accessibilityLabel?: string;
}

function useVariant(variant: keyof typeof variants, color: ColorName | undefined) {
  const {colors} = useTheme();
  const {background, foreground, border}: VariantColors = variants[variant];
  const surfaceStyle: ViewStyle = {
    backgroundColor: background && colors[background],
    ...(border && {borderWidth: 1, borderColor: colors[border]}),
  };
  return {surfaceStyle, foreground: color ?? foreground, spinnerColor: colors[color ?? foreground]};
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  color,
  icon,
  size = 'regular',
  isLoading,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const {surfaceStyle, foreground, spinnerColor} = useVariant(variant, color);
  const isSmall = size === 'small';
  // A large label may wrap, which would leave the icon far from it.
  const showsIcon = !useIsTextLarge() || isSmall;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        variant === 'text' && styles.textButton,
        surfaceStyle,
        style,
      ]}>
      {isLoading ? (
        <ActivityIndicator color={spinnerColor} />
      ) : (
        icon && showsIcon && <Icon name={icon} size={isSmall ? 18 : 20} color={foreground} />
      )}
      <Text
        variant={isSmall ? 'label' : 'subtitle'}
        weight="semiBold"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={variant === 'header' ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface IconButtonProps extends CommonProps {
  icon: IconName;
}

/** A round button whose label only screen readers get. It has no fill unless variant is set. */
export function IconButton({
  label,
  onPress,
  icon,
  variant,
  color,
  isLoading,
  isDisabled,
  style,
}: IconButtonProps) {
  const {surfaceStyle, foreground, spinnerColor} = useVariant(
    variant ?? 'text',
    color ?? (variant ? undefined : 'text'),
  );
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.iconButton, surfaceStyle, style]}>
      {isLoading ? (
        <ActivityIndicator color={spinnerColor} />
      ) : (
        <Icon name={icon} color={foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 6,
    borderRadius: sizes.control / 2,
  },
  small: {minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: 16},
  textButton: {paddingHorizontal: 6},
  label: {flexShrink: 1},
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
