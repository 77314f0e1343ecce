import { type ColorName, DARK_THEME, LIGHT_THEME } from './theme';

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, channelIndex) => {
    const value = parseInt(color.slice(1 + 2 * channelIndex, 3 + 2 * channelIndex), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TONES = ['primary', 'success', 'warning', 'danger', 'neutral'] as const;

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['textSecondary', 'page'],
  ['textSecondary', 'card'],
  ['onHero', 'heroStart'],
  ...TONES.flatMap((tone): [ColorName, ColorName][] => [
    [tone, `${tone}Tint`],
    [tone, 'card'],
    ['text', `${tone}Tint`],
    ['onPrimary', tone],
  ]),
];

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_, { colors }) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
