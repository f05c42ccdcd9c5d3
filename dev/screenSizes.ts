/** In points, with the safe-area insets of a device of that size. */
export const SCREEN_SIZES = {
  phone: { label: 'Phone', width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  landscape: {
    label: 'Landscape',
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 21 },
  },
  small: { label: 'Small', width: 320, height: 568, insets: { top: 20 } },
  split: { label: 'Split screen', width: 360, height: 320, insets: {} },
  tablet: { label: 'Tablet', width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  tabletLandscape: {
    label: 'Tablet, wide',
    width: 1180,
    height: 820,
    insets: { top: 24, bottom: 20 },
  },
};

export type ScreenSizeName = keyof typeof SCREEN_SIZES;
