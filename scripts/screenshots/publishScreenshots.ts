import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import type { VariantName } from './variants';

const DOCS_DIRECTORY = 'docs/screenshots';

const PUBLISHED_SCREENSHOTS: Partial<Record<VariantName, string[]>> = {
  night: [
    'vehicles-empty',
    'vehicles',
    'presets',
    'editor',
    'drive-setup',
    'calibration',
    'mount-check',
    'live',
    'live-tip-warning',
    'live-grip-danger',
    'live-phone-moved',
    'summary',
    'gallery',
  ],
  day: ['live', 'drive-setup', 'settings'],
  'landscape-night': ['live-tip-warning'],
  split: ['live'],
};

/** Copies the set that the docs show, with a reduced palette to keep the repository small. */
export async function publishScreenshots(outputDirectory: string): Promise<void> {
  await mkdir(DOCS_DIRECTORY, { recursive: true });
  for (const [variantName, names] of Object.entries(PUBLISHED_SCREENSHOTS)) {
    for (const name of names) {
      await sharp(join(outputDirectory, variantName, `${name}.png`))
        .png({ palette: true })
        .toFile(join(DOCS_DIRECTORY, `${name}-${variantName}.png`));
    }
  }
}
