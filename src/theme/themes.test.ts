import {avatarColors, getTheme, listThemes} from './themes';

const parseChannels = color => color.match(/\w\w/g).map(hex => parseInt(hex, 16) / 255);

/** Paints colors over each other, first at the bottom. */
function blendColors(colors) {
  return colors
    .map(parseChannels)
    .reduce((below, [red, green, blue, alpha = 1]) =>
      [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
    );
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast of the last of colors against those below it. */
function calculateContrast(colors) {
  const luminances = [colors, colors.slice(0, -1)].map(layers =>
    calculateLuminance(blendColors(layers)),
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textOnSurfaces = ['background', 'surface'].flatMap(surface =>
  ['text', 'textMuted', 'primary', 'chord', 'success', 'warning', 'danger'].map(text => [
    surface,
    text,
  ]),
);
const textLayers = [
  ...textOnSurfaces,
  ...['text', 'textMuted', 'primary'].map(text => ['surfaceVariant', text]),
  ...['success', 'warning', 'danger'].flatMap(tone => [
    [`${tone}Container`, tone],
    [`${tone}Container`, 'text'],
  ]),
  ...['gradientStart', 'gradientEnd'].flatMap(stop => [
    [stop, 'onGradient'],
    [stop, 'gradientControl', 'onGradient'],
  ]),
  ['onGradient', 'onGradientInverse'],
  ['primary', 'onPrimary'],
  ['primaryContainer', 'onPrimaryContainer'],
  ['primaryContainer', 'text'],
  ['primaryContainer', 'textMuted'],
  ['text', 'background'],
  ['danger', 'surface'],
  ['header', 'onHeaderMuted'],
  ['header', 'headerControl', 'onHeader'],
];

const listLayersBelow = (minimum, layerLists, colors) =>
  layerLists.filter(layers => calculateContrast(layers.map(name => colors[name])) < minimum);

describe.each(
  ['light', 'dark'].flatMap(scheme => listThemes(scheme).map(theme => ({...theme, scheme}))),
)('$name, $scheme', ({colors}) => {
  it('gives text a contrast of 4.5', () => {
    expect(listLayersBelow(4.5, textLayers, colors)).toEqual([]);
  });

  it('gives field borders a contrast of 3', () => {
    expect(listLayersBelow(3, [['surface', 'fieldBorder']], colors)).toEqual([]);
  });
});

it('gives avatar initials a contrast of 4.5', () => {
  expect(
    avatarColors.filter(({background, text}) => calculateContrast([background, text]) < 4.5),
  ).toEqual([]);
});

it('returns the default theme for an unknown themeId', () => {
  expect(getTheme('from-a-later-release', 'dark').id).toBe('backline');
});
