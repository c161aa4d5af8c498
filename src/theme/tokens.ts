import type {TextStyle, ViewStyle} from 'react-native';
import type {Theme} from './themes';

export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
};

export const typography = {
  display: {fontFamily: fonts.semiBold, fontSize: 40, lineHeight: 48, letterSpacing: -1},
  headline: {fontFamily: fonts.semiBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5},
  title: {fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24},
  subtitle: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22},
  item: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 22},
  message: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 21},
  label: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 18},
  micro: {fontFamily: fonts.medium, fontSize: 11, lineHeight: 16},
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const sizes = {screenMargin: 16, cardGap: 12, touchTarget: 44, control: 52};

export const radii = {
  card: 24,
  header: 24,
  hero: 28,
  bar: 28,
  sheet: 32,
  banner: 16,
  tile: 14,
  pill: 999,
};

/** Cards and tiles have one tight corner. */
export const shapes = {
  card: {borderRadius: radii.card, borderBottomRightRadius: 6},
  tile: {borderRadius: radii.tile, borderBottomRightRadius: 4},
} satisfies Record<string, ViewStyle>;

export function getCardShadow({isDark}: Theme): ViewStyle {
  return isDark ? {} : {boxShadow: '0 2px 8px rgba(0, 0, 0, 0.05)'};
}

/** The surface of the tab bar, the action bar and the composer. */
export function getBottomBarStyle({isDark, colors}: Theme): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    boxShadow: isDark ? `0 -1px 0 ${colors.outline}` : '0 -4px 20px rgba(0, 0, 0, 0.08)',
  };
}
