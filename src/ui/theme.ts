import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export const DISPLAY_FONT = 'BarlowCondensed_700Bold';
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const RADIUS = { control: 12, card: 16, pill: 999 } as const;

export type ColorPair = Readonly<{ background: string; foreground: string }>;

type PerPlayer<T> = Readonly<Record<1 | 2, T>>;

export type Theme = Readonly<{
  scheme: 'light' | 'dark';
  background: string;
  surface: string;
  /** The track of a segmented control or a progress bar. */
  track: string;
  divider: string;
  outline: string;
  text: string;
  mutedText: string;
  danger: string;
  scrim: string;
  switchThumb: string;
  primary: ColorPair;
  toast: ColorPair & Readonly<{ action: string }>;
  /** A player's half of the board or of a score card. */
  panel: PerPlayer<ColorPair>;
  /** The divider's width between two panels; 0 where their colours differ. */
  panelGap: number;
  /** The half of the player who is not throwing. */
  idlePanel: PerPlayer<ColorPair>;
  /** A player's colour as a fill, in both schemes: chart bars, dots and the winner's banner. */
  accent: PerPlayer<ColorPair>;
}>;

const AMBER = '#FFB000';
const BLUE = '#1239B5';
const LIGHT_BLUE = '#8DB4FF';
const NEAR_BLACK = '#14161C';
const DARK_SURFACE = '#1B1E28';
const WHITE = '#FFFFFF';

const LIGHT_PANELS = {
  1: { background: AMBER, foreground: NEAR_BLACK },
  2: { background: BLUE, foreground: WHITE },
};

const DARK_PANELS = {
  1: { background: DARK_SURFACE, foreground: AMBER },
  2: { background: DARK_SURFACE, foreground: LIGHT_BLUE },
};

export const THEMES: Readonly<Record<Theme['scheme'], Theme>> = {
  light: {
    scheme: 'light',
    background: '#F4F2EC',
    surface: WHITE,
    track: '#E7E4DB',
    divider: '#E3E0D7',
    outline: '#858890',
    text: NEAR_BLACK,
    mutedText: '#535864',
    danger: '#B3140F',
    scrim: 'rgba(20, 22, 28, 0.55)',
    switchThumb: WHITE,
    primary: { background: NEAR_BLACK, foreground: WHITE },
    toast: { background: NEAR_BLACK, foreground: WHITE, action: AMBER },
    panel: LIGHT_PANELS,
    panelGap: 0,
    idlePanel: {
      1: { background: '#FFF6E0', foreground: NEAR_BLACK },
      2: { background: '#E8EEFF', foreground: BLUE },
    },
    accent: LIGHT_PANELS,
  },
  dark: {
    scheme: 'dark',
    background: '#0D0F14',
    surface: DARK_SURFACE,
    track: '#292D3B',
    divider: '#2C3140',
    outline: '#737A8C',
    text: '#F4F2EC',
    mutedText: '#A9AFBE',
    danger: '#FF8F87',
    scrim: 'rgba(0, 0, 0, 0.7)',
    switchThumb: WHITE,
    primary: { background: '#F4F2EC', foreground: NEAR_BLACK },
    toast: { background: '#343A4B', foreground: WHITE, action: AMBER },
    panel: DARK_PANELS,
    panelGap: 1,
    idlePanel: DARK_PANELS,
    accent: { 1: LIGHT_PANELS[1], 2: { background: LIGHT_BLUE, foreground: NEAR_BLACK } },
  },
};

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme, created once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<unknown>,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.scheme] ??= StyleSheet.create(getStyles(theme)));
  };
}
