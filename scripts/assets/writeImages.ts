import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import {
  drawAdaptiveForeground,
  drawAdaptiveMonochrome,
  drawRoundIcon,
  drawSquareIcon,
} from './iconArtwork';

const IOS_CATALOG = 'ios/Sidehill/Images.xcassets';
const ANDROID_MAIN = 'android/app/src/main';

const IOS_SCALES = [2, 3];
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Must equal the image's size in BootSplash.storyboard. */
const SPLASH_LOGO_DP = 160;
/** Android draws the splash logo at this size, and masks it to a 192 dp circle. */
const ANDROID_SPLASH_CANVAS_DP = 288;
const ADAPTIVE_LAYER_DP = 108;
/** Android 7 has no adaptive icons. It shows a 44 dp disc on a 48 dp canvas. */
const LEGACY_ICON_DP = 48;
const LEGACY_DISC_DP = 44;

function renderSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx);
}

async function writePng(path: string, image: Sharp): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}

async function writeIosImages(): Promise<void> {
  // App Store Connect rejects an icon that has an alpha channel.
  await writePng(
    `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    renderSvg(drawSquareIcon(), 1024).removeAlpha(),
  );
  for (const scale of IOS_SCALES) {
    await writePng(
      `${IOS_CATALOG}/BootSplashLogo.imageset/BootSplashLogo@${scale}x.png`,
      renderSvg(drawRoundIcon(1), SPLASH_LOGO_DP * scale),
    );
  }
}

async function writeAndroidImages(): Promise<void> {
  await writePng(`${ANDROID_MAIN}/ic_launcher-playstore.png`, renderSvg(drawSquareIcon(), 512));
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    await writePng(
      `${ANDROID_MAIN}/res/mipmap-${density}/ic_launcher.png`,
      renderSvg(drawRoundIcon(LEGACY_DISC_DP / LEGACY_ICON_DP), LEGACY_ICON_DP * scale),
    );
    await writePng(
      `${ANDROID_MAIN}/res/mipmap-${density}/ic_launcher_foreground.png`,
      renderSvg(drawAdaptiveForeground(), ADAPTIVE_LAYER_DP * scale),
    );
    await writePng(
      `${ANDROID_MAIN}/res/mipmap-${density}/ic_launcher_monochrome.png`,
      renderSvg(drawAdaptiveMonochrome(), ADAPTIVE_LAYER_DP * scale),
    );
    await writePng(
      `${ANDROID_MAIN}/res/drawable-${density}/bootsplash_logo.png`,
      renderSvg(
        drawRoundIcon(SPLASH_LOGO_DP / ANDROID_SPLASH_CANVAS_DP),
        ANDROID_SPLASH_CANVAS_DP * scale,
      ),
    );
  }
}

export async function writeImages(): Promise<void> {
  await writeIosImages();
  await writeAndroidImages();
}
