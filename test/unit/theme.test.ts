import { darkTheme, lightTheme, type Theme } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

type ColorPair = [name: string, foreground: string, ...backgroundLayers: string[]];

function parseColor(hex: string) {
  const [red, green, blue, alpha = 1] = hex.match(/\w\w/g)!.map((byte) => parseInt(byte, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** `layers` runs from the top layer to an opaque bottom layer. */
function blendLayers([topLayer, ...lowerLayers]: string[]): number[] {
  const { channels, alpha } = parseColor(topLayer);
  if (lowerLayers.length === 0) return channels;
  return blendLayers(lowerLayers).map(
    (lower, index) => channels[index] * alpha + lower * (1 - alpha),
  );
}

function calculateLuminance(layers: string[]) {
  const [red, green, blue] = blendLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground: string, backgroundLayers: string[]) {
  const luminances = [calculateLuminance([foreground]), calculateLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, tones, tints }: Theme): ColorPair[] {
  const fills = ['gradientTop', 'background', 'surface', 'surfacePressed', 'primarySoft'] as const;

  return [
    ...(['text', 'textSecondary'] as const).flatMap((text): ColorPair[] => [
      ...fills.map((fill): ColorPair => [`${text} on ${fill}`, colors[text], colors[fill]]),
      [
        `${text} on surfaceTranslucent`,
        colors[text],
        colors.surfaceTranslucent,
        colors.gradientTop,
      ],
    ]),
    ...Object.entries(tones).flatMap(([name, { text, fill }]): ColorPair[] => [
      [`${name} on its fill`, text, fill],
      [`${name} on surface`, text, colors.surface],
      [`${name} on background`, text, colors.background],
    ]),
    ...Object.entries(tints).map(([name, tint]): ColorPair => [
      `text on ${name}`,
      colors.text,
      tint,
      colors.surface,
    ]),
    ['onPrimary on primary', colors.onPrimary, colors.primary],
    ['primary on primarySoft', colors.primary, colors.primarySoft],
    ['onAccent on accentStrong', colors.onAccent, colors.accentStrong],
    ['inverseText on inverseSurface', colors.inverseText, colors.inverseSurface],
    ['inversePrimary on inverseSurface', colors.inversePrimary, colors.inverseSurface],
  ];
}

function listGraphicPairs({ colors }: Theme): ColorPair[] {
  return [
    ['onAccent on accent', colors.onAccent, colors.accent],
    ['primary on gradientTop', colors.primary, colors.gradientTop],
    ['switchTrack on surface', colors.switchTrack, colors.surface],
  ];
}

test('measures black on white as 21:1', () => {
  expect(calculateContrast('#000000', ['#FFFFFF'])).toBeCloseTo(21);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_themeName, theme) => {
  test.each(listTextPairs(theme))('%s passes WCAG AA for text', (_name, foreground, ...layers) => {
    expect(calculateContrast(foreground, layers)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(listGraphicPairs(theme))(
    '%s passes WCAG AA for graphics',
    (_name, foreground, ...layers) => {
      expect(calculateContrast(foreground, layers)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );
});
