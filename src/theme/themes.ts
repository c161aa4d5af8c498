import palette from './palette.json';

export type ColorScheme = 'light' | 'dark';

type BaseColors = (typeof palette.themes)[number]['light'];

export type Colors = BaseColors &
  typeof palette.statusContainers.light & {
    onHeaderMuted: string;
    headerControl: string;
    headerEdge: string;
    /** The fill of a control on a gradient. */
    gradientControl: string;
    /** The text of a control that is filled with onGradient. */
    onGradientInverse: string;
    /** The border of a field, with 3:1 contrast. */
    fieldBorder: string;
    stageBackground: string;
    scrim: string;
  };

export type ColorName = keyof Colors;

export interface Theme {
  id: string;
  name: string;
  isDark: boolean;
  colors: Colors;
}

/** Adds an alpha channel to a #RRGGBB colour. */
export function applyOpacity(color: string, opacity: number): string {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}

function buildTheme(definition: (typeof palette.themes)[number], scheme: ColorScheme): Theme {
  const base = definition[scheme];
  const {derived} = palette;
  // The green channel carries most of a colour's luminance.
  const hasLightGradientText = parseInt(base.onGradient.slice(3, 5), 16) > 0x80;
  return {
    id: definition.id,
    name: definition.name,
    isDark: scheme === 'dark',
    colors: {
      ...base,
      ...palette.statusContainers[scheme],
      onHeaderMuted: applyOpacity(base.onHeader, derived.onHeaderMutedOpacity),
      headerControl: applyOpacity(base.onHeader, derived.headerControlOpacity),
      headerEdge: applyOpacity(base.onHeader, derived.headerEdgeOpacity[scheme]),
      gradientControl: hasLightGradientText ? '#00000040' : '#FFFFFF59',
      onGradientInverse: base.gradientStart,
      fieldBorder: applyOpacity(base.textMuted, 0.78),
      stageBackground: derived.stageBackground,
      scrim: '#00000099',
    },
  };
}

const themesByScheme = {
  light: palette.themes.map(definition => buildTheme(definition, 'light')),
  dark: palette.themes.map(definition => buildTheme(definition, 'dark')),
};

export const avatarColors = palette.avatarColors;

export function listThemes(scheme: ColorScheme): Theme[] {
  return themesByScheme[scheme];
}

/** Returns the default theme for a themeId that this release does not know. */
export function getTheme(themeId: string, scheme: ColorScheme): Theme {
  return (
    listThemes(scheme).find(theme => theme.id === themeId) ??
    getTheme(palette.defaultThemeId, scheme)
  );
}
