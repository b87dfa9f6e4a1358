import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const BACKGROUND_PATH = 'assets/brand/background.svg';
const CRYSTAL_PATH = 'assets/brand/crystal.svg';
const SILHOUETTE_PATH = 'assets/brand/crystal-silhouette.svg';
const TILE_MASK_PATH = 'assets/brand/tile-mask.svg';

const ICON_SIZE_PIXELS = 1024;
const LOGO_SIZE_PIXELS = 384;
const NOTIFICATION_ICON_SIZE_PIXELS = 96;

// Each scale is the diameter of the crystal as a fraction of the image width.
const ICON_SCALE = 0.8;
// Android guarantees only a 66 dp circle of the 108 dp layer; 58 dp leaves a margin inside it.
const ADAPTIVE_ICON_SCALE = 58 / 108;
const NOTIFICATION_ICON_SCALE = 22 / 24;

function renderCentered(svgPath: string, sizePixels: number, scale: number): Sharp {
  const margin = Math.round((sizePixels * (1 - scale)) / 2);
  return sharp(svgPath)
    .resize(sizePixels - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: '#00000000' });
}

/** Writes the app icons, the splash image and the logo to brand/ in outputDirectory. */
export async function exportBrandImages(outputDirectory: string): Promise<void> {
  const crystal = await renderCentered(CRYSTAL_PATH, ICON_SIZE_PIXELS, ICON_SCALE).toBuffer();
  const icon = await sharp(BACKGROUND_PATH)
    .composite([{ input: crystal }])
    .toBuffer();
  const tile = await sharp(icon)
    .composite([{ input: TILE_MASK_PATH, blend: 'dest-in' }])
    .toBuffer();

  const imagesByName = {
    // The App Store rejects an icon that has an alpha channel.
    icon: sharp(icon).removeAlpha(),
    'adaptive-icon': renderCentered(CRYSTAL_PATH, ICON_SIZE_PIXELS, ADAPTIVE_ICON_SCALE),
    'adaptive-icon-background': sharp(BACKGROUND_PATH),
    'monochrome-icon': renderCentered(SILHOUETTE_PATH, ICON_SIZE_PIXELS, ADAPTIVE_ICON_SCALE),
    'notification-icon': renderCentered(
      SILHOUETTE_PATH,
      NOTIFICATION_ICON_SIZE_PIXELS,
      NOTIFICATION_ICON_SCALE,
    ),
    'splash-icon': sharp(tile),
    logo: sharp(tile).resize(LOGO_SIZE_PIXELS),
  };

  const imageDirectory = path.join(outputDirectory, 'brand');
  await mkdir(imageDirectory, { recursive: true });
  await Promise.all(
    Object.entries(imagesByName).map(([name, image]) =>
      image.toFile(path.join(imageDirectory, `${name}.png`)),
    ),
  );
}
