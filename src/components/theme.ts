import { createContext, useContext } from 'react';
import type { AlertLevel } from '../api/limits/advisory';

const NIGHT_COLORS = {
  background: '#0C0F11',
  cardBackground: '#171C20',
  controlBackground: '#232A2F',
  selectedBackground: '#112B39',
  border: '#323B42',
  scrim: '#000000A6',
  text: '#F4F1E8',
  textMuted: '#9BA6AD',
  grip: '#5CC8F5',
  tip: '#C9B8FF',
  warning: '#FFB224',
  danger: '#FF5A4A',
};

export type Colors = typeof NIGHT_COLORS;
export type ColorName = keyof Colors;

const DAY_COLORS: Colors = {
  background: '#F6F4EE',
  cardBackground: '#FFFFFF',
  controlBackground: '#E8E5DC',
  selectedBackground: '#DFEFF7',
  border: '#CFCBC0',
  scrim: '#11161A73',
  text: '#11161A',
  textMuted: '#525C63',
  grip: '#00689B',
  tip: '#5B3FC4',
  warning: '#965100',
  danger: '#C41E12',
};

export const THEME_COLORS = { night: NIGHT_COLORS, day: DAY_COLORS };
export type ThemeName = keyof typeof THEME_COLORS;

export const ThemeContext = createContext<ThemeName>('night');

export function useColors(): Colors {
  return THEME_COLORS[useContext(ThemeContext)];
}

export function getAlertColor(level: AlertLevel, normalColor: ColorName = 'text'): ColorName {
  return level === 'normal' ? normalColor : level;
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const RADII = { field: 14, button: 18, panel: 20, sheet: 28, pill: 999 };

export const TOUCH_TARGETS = { standard: 48, button: 56, driving: 72 };

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** Keeps lines readable on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 680;

/** The PostScript names of the files in assets/fonts. */
export const FONTS = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  condensed: 'BarlowSemiCondensed-SemiBold',
  condensedBold: 'BarlowSemiCondensed-Bold',
};
