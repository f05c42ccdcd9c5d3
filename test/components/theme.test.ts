import { THEME_COLORS } from '../../src/components/theme';

const MIN_CONTRAST = 4.5;
const TEXT_COLORS = ['text', 'textMuted', 'grip', 'tip', 'warning', 'danger'];
const BACKGROUNDS = ['background', 'cardBackground', 'controlBackground', 'selectedBackground'];

/** WCAG 2 relative luminance. */
function getLuminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(start => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

// Contrast is symmetric, so this also covers `background` as the text on a filled banner or button.
describe.each(Object.entries(THEME_COLORS))('the %s theme', (_name, colors) => {
  test.each(TEXT_COLORS)('%s has a contrast of 4.5 on every background', color => {
    const failing = BACKGROUNDS.filter(
      background => getContrast(colors[color], colors[background]) < MIN_CONTRAST,
    );
    expect(failing).toEqual([]);
  });
});
