import path from 'node:path';

import sharp from 'sharp';

const COLUMN_COUNT = 4;
/** More screenshots than this on one sheet are too small to read. */
const SCREENSHOTS_PER_SHEET = 8;
const GAP = 12;
const CAPTION_HEIGHT = 28;

export interface Screenshot {
  filePath: string;
  width: number;
  height: number;
}

function createCaption({ filePath, width }: Screenshot): Buffer {
  return Buffer.from(
    `<svg width="${width}" height="${CAPTION_HEIGHT}"><text y="20" font-family="sans-serif" font-size="15" fill="white">${path.parse(filePath).name}</text></svg>`,
  );
}

async function writeContactSheet(screenshots: Screenshot[], filePath: string): Promise<void> {
  const cellWidth = Math.max(...screenshots.map(({ width }) => width)) + GAP;
  const cellHeight = Math.max(...screenshots.map(({ height }) => height)) + CAPTION_HEIGHT + GAP;
  const layers = await Promise.all(
    screenshots.map(async (screenshot, index) => {
      const left = GAP + (index % COLUMN_COUNT) * cellWidth;
      const top = Math.floor(index / COLUMN_COUNT) * cellHeight;
      const image = await sharp(screenshot.filePath).resize(screenshot.width).toBuffer();
      return [
        { input: createCaption(screenshot), left, top },
        { input: image, left, top: top + CAPTION_HEIGHT },
      ];
    }),
  );
  const width = GAP + Math.min(COLUMN_COUNT, screenshots.length) * cellWidth;
  const height = Math.ceil(screenshots.length / COLUMN_COUNT) * cellHeight;
  await sharp({ create: { width, height, channels: 3, background: '#555' } })
    .composite(layers.flat())
    .toFile(filePath);
}

/** Writes `<basePath>.png`, continues in `<basePath>-2.png` and so on, and returns the paths. */
export async function writeContactSheets(screenshots: Screenshot[], basePath: string) {
  const filePaths: string[] = [];
  for (let index = 0; index < screenshots.length; index += SCREENSHOTS_PER_SHEET) {
    const filePath = index === 0 ? `${basePath}.png` : `${basePath}-${filePaths.length + 1}.png`;
    await writeContactSheet(screenshots.slice(index, index + SCREENSHOTS_PER_SHEET), filePath);
    filePaths.push(filePath);
  }
  return filePaths;
}
