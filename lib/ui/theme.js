import {DefaultTheme} from '@react-navigation/native';
import {Platform} from 'react-native';
import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';

export const RADIUS = 3;
export const TARGET = 44;
export const TAB_BAR_HEIGHT = 56;
export const FADE_MS = 300;
/** From this width, panels stand beside the content and not over it. */
export const WIDE = 700;
export const MONOSPACE = Platform.select({ios: 'Menlo', default: 'monospace'});
export const SHADOW = {boxShadow: '0 2px 4px rgba(0, 0, 0, 0.25)'};
// On Android, gestures pass through a view that draws nothing, to the canvas or
// the picture under it. A radius counts as drawing, and a clear colour does not.
export const STOPS_GESTURES = {borderRadius: 1};

// What is made on a board keeps its colours in both themes.
export const NOTE_PAPERS = [
  '#fff3a3',
  '#b2dbbf',
  '#bfe0f0',
  '#ffc9d6',
  '#ffffff',
];
export const NOTE_INK = '#222222';
export const FIRST_PEN_COLOUR = '#247ba0';

const LIGHT = {
  ground: '#ecf0f1',
  panel: '#f6f8f8',
  raised: '#ffffff',
  selected: '#d5e3e9',
  text: '#222222',
  secondaryText: '#555f63',
  disabledText: '#8a9498',
  accent: '#1d6787',
  danger: '#b8103c',
  outline: '#78848a',
  divider: '#d5dcde',
  fill: '#247ba0',
  onFill: '#ffffff',
  backdrop: 'rgba(0, 0, 0, 0.4)',
};

// Neutral greys and no bright fill: a tint or a glare would shift how a
// picture's colours are seen.
const DARK = {
  ground: '#101010',
  panel: '#1c1c1c',
  raised: '#2c2c2c',
  selected: '#404040',
  text: '#fafafa',
  secondaryText: '#b8b8b8',
  disabledText: '#808080',
  accent: '#70c1b3',
  danger: '#ff8aa5',
  outline: '#808080',
  divider: '#343434',
  fill: '#383838',
  onFill: '#70c1b3',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

// The same in both themes, because they lie on or under a picture.
const PICTURE = {
  pictureBacking: '#ffffff',
  greyBacking: '#808080',
  checkerBacking: '#cccccc',
  guide: 'rgba(255, 255, 255, 0.9)',
  guideEdge: 'rgba(0, 0, 0, 0.4)',
  cropShade: 'rgba(16, 16, 16, 0.8)',
  badge: 'rgba(16, 16, 16, 0.8)',
  onBadge: '#fafafa',
  marquee: 'rgba(36, 123, 160, 0.12)',
  blackSurround: '#000000',
  // Dark enough for secondary text to keep 4.5:1 over a pure white picture.
  scrim: 'rgba(0, 0, 0, 0.78)',
  scrimMiddle: 'rgba(0, 0, 0, 0.3)',
  scrimEnd: 'rgba(0, 0, 0, 0)',
};

/** Every one of Paper's roles, so that none keeps its purple default. */
function paperColors(c) {
  const families = ['Primary', 'Secondary', 'Tertiary'].flatMap((name) => [
    [name.toLowerCase(), c.accent],
    [`on${name}`, c.panel],
    [`${name.toLowerCase()}Container`, c.selected],
    [`on${name}Container`, c.text],
  ]);
  return {
    ...Object.fromEntries(families),
    background: c.ground,
    onBackground: c.text,
    surface: c.panel,
    onSurface: c.text,
    surfaceVariant: c.raised,
    onSurfaceVariant: c.secondaryText,
    surfaceDisabled: c.divider,
    onSurfaceDisabled: c.disabledText,
    error: c.danger,
    onError: c.panel,
    errorContainer: c.raised,
    onErrorContainer: c.danger,
    outlineVariant: c.divider,
    // Paper would draw toasts near-white in the dark theme.
    inverseSurface: DARK.raised,
    inverseOnSurface: DARK.text,
    inversePrimary: DARK.accent,
    elevation: {
      level0: 'transparent',
      level1: c.panel,
      level2: c.raised,
      level3: c.raised,
      level4: c.raised,
      level5: c.raised,
    },
  };
}

const buildTheme = (base, colors) => ({
  ...base,
  mode: 'exact',
  roundness: RADIUS,
  colors: {...base.colors, ...paperColors(colors), ...colors, ...PICTURE},
  navigation: {
    ...DefaultTheme,
    dark: base.dark,
    fonts: {
      ...DefaultTheme.fonts,
      medium: {fontFamily: base.fonts.labelLarge.fontFamily, fontWeight: '500'},
    },
    colors: {
      primary: colors.accent,
      background: colors.ground,
      card: colors.panel,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  },
});

export const lightTheme = buildTheme(MD3LightTheme, LIGHT);
export const darkTheme = buildTheme(MD3DarkTheme, DARK);
