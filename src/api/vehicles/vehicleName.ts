export const MAX_NAME_LENGTH = 40;

/**
 * One character as a reader counts it: a flag, or a code point with its combining marks, skin tone,
 * tag sequence and zero-width-joined code points. Hermes has no `Intl.Segmenter`.
 */
const GRAPHEME_PATTERN =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]|\u200c|\u200d.?)*/gu;

/** Anything but whitespace, zero-width characters and text direction marks. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;

export function normalizeName(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns a message for the driver, or null if `name`, already normalized, is valid. */
export function getNameError(name: string): string | null {
  if (!VISIBLE_CHARACTER_PATTERN.test(name)) {
    return `Give the vehicle a name of 1 to ${MAX_NAME_LENGTH} characters.`;
  }
  const length = name.match(GRAPHEME_PATTERN)?.length ?? 0;
  return length > MAX_NAME_LENGTH
    ? `The name must be ${MAX_NAME_LENGTH} characters or fewer. It has ${length}.`
    : null;
}
