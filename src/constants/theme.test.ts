import { themeColors, tones, type ColorName } from './theme';

type ColorPair = [foreground: ColorName, background: ColorName];

const backgrounds: ColorName[] = [
  'page',
  'surface',
  'mutedSurface',
  'primaryTint',
  'successFill',
  'warningFill',
  'dangerFill',
];
const textColors: ColorName[] = [
  'text',
  'secondaryText',
  'primary',
  'accent',
  'success',
  'warning',
  'danger',
];
const textPairs: ColorPair[] = [
  ...textColors.flatMap((text) => backgrounds.map((fill): ColorPair => [text, fill])),
  ...Object.values(tones).map(({ text, fill }): ColorPair => [text, fill]),
  ['secondaryText', 'cardBorder'],
  ['placeholder', 'surface'],
  ['onPanel', 'panel'],
  ['onOffline', 'offline'],
  ['onUnread', 'unread'],
];
const controlBorderPairs: ColorPair[] = [
  ['controlBorder', 'page'],
  ['controlBorder', 'surface'],
];

/** The relative luminance of a "#RRGGBB" color, as defined by WCAG 2. */
function calculateLuminance(color: string): number {
  const linearizeChannel = (offset: number) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linearizeChannel(1) + 0.7152 * linearizeChannel(3) + 0.0722 * linearizeChannel(5);
}

describe.each(['light', 'dark'] as const)('%s theme', (colorScheme) => {
  function calculateContrast(pair: ColorPair): number {
    const luminances = pair.map((name) => calculateLuminance(themeColors[colorScheme][name]));
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  it('keeps a contrast of 4.5 between each text color and its fills', () => {
    expect(textPairs.filter((pair) => calculateContrast(pair) < 4.5)).toEqual([]);
  });

  it('keeps a contrast of 3 around controls', () => {
    expect(controlBorderPairs.filter((pair) => calculateContrast(pair) < 3)).toEqual([]);
  });
});
