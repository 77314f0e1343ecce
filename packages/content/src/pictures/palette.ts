export const INK = '#2E3158';
export const WHITE = '#FFFFFF';

export const COLOURS = {
  red: { base: '#F8475A', shade: '#D22B48', highlight: '#FF8F98' },
  liver: { base: '#C9574F', shade: '#A33D43', highlight: '#E58A78' },
  pink: { base: '#FF9EA6', shade: '#F07688', highlight: '#FFC9CB' },
  purple: { base: '#A35BBF', shade: '#7F3FA0', highlight: '#CB92DE' },
  blue: { base: '#4F6DFF', shade: '#3A52D6', highlight: '#9AADFF' },
  teal: { base: '#1FC2B0', shade: '#129C93', highlight: '#86E5D8' },
  steel: { base: '#BCC7DE', shade: '#909EBF', highlight: '#EDF1FA' },
  bone: { base: '#FFF3DA', shade: '#E6CB9C', highlight: '#FFFFFF' },
  amber: { base: '#FFC23D', shade: '#F59E1B', highlight: '#FFE08F' },
  green: { base: '#2FCB7E', shade: '#1BA566', highlight: '#93E9BB' },
  gown: { base: '#8CCBFA', shade: '#62AAEB', highlight: '#CBE8FF' },
  orange: { base: '#FF8A4C', shade: '#EB6A2E', highlight: '#FFB98F' },
} as const;

export interface Tone {
  base: string;
  shade: string;
  highlight?: string;
}

/** Source files use `light`; `replaceTone` substitutes the others. */
export const SKIN_TONES = {
  light: { base: '#FFCFB0', shade: '#F0AE8B' },
  medium: { base: '#E5A67C', shade: '#CC875E' },
  dark: { base: '#A96F4E', shade: '#8C563A' },
} as const;

export interface Background {
  base: string;
  disc: string;
  /** Colours that have too little contrast with this background. */
  similarColours: readonly string[];
}

const BONE_COLOURS = [COLOURS.bone.base, COLOURS.bone.shade];
const LIGHT_SKIN_COLOURS = Object.values(SKIN_TONES.light);

export const BACKGROUNDS: Record<string, Background> = {
  blue: {
    base: '#DCE4FF',
    disc: '#C9D5FF',
    similarColours: [...Object.values(COLOURS.steel), ...Object.values(COLOURS.gown)],
  },
  pink: {
    base: '#FFE0E3',
    disc: '#FFD0D6',
    similarColours: [...Object.values(COLOURS.pink), ...LIGHT_SKIN_COLOURS],
  },
  green: { base: '#CFF1E6', disc: '#B8E8D8', similarColours: Object.values(COLOURS.green) },
  amber: {
    base: '#FFECC8',
    disc: '#FFE0A8',
    similarColours: [...Object.values(COLOURS.amber), ...BONE_COLOURS, ...LIGHT_SKIN_COLOURS],
  },
  purple: { base: '#E7DCFC', disc: '#D9C9F9', similarColours: [] },
};

const PAINT_COLOUR_PATTERN = /(?<=(?:fill|stroke)=")#[0-9A-F]{6}(?=")/g;

const SHADE_BY_COLOUR = new Map<string, string>([
  ...Object.values(COLOURS).map(({ base, highlight }) => [highlight, base] as const),
  ...[...Object.values(COLOURS), ...Object.values(SKIN_TONES)].map(
    ({ base, shade }) => [base, shade] as const,
  ),
  [WHITE, '#D9E0F0'],
]);

/** Interpolates two `#RRGGBB` colours; `ratio` 0 returns `from` and 1 returns `to`. */
export function mixColours(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * ratio);
  });
  return `#${Buffer.from(channels).toString('hex').toUpperCase()}`;
}

/** Returns the palette shade of `colour`, or a darker mix when the palette has none. */
export function getShadeColour(colour: string): string {
  return SHADE_BY_COLOUR.get(colour) ?? mixColours(colour, '#14152E', 0.2);
}

/** Applies `mapColour` to every `#RRGGBB` fill and stroke attribute of `markup`. */
export function replaceColours(markup: string, mapColour: (colour: string) => string): string {
  return markup.replace(PAINT_COLOUR_PATTERN, mapColour);
}

/** Returns `fill`, or a darker disc colour when the subject's `dominantColour` is bone. */
export function selectDiscColour(dominantColour: string | undefined, fill: string): string {
  return BONE_COLOURS.some((colour) => colour === dominantColour) ? COLOURS.blue.highlight : fill;
}

export function replaceTone(markup: string, source: Tone, target: Tone): string {
  return markup.replaceAll(source.base, target.base).replaceAll(source.shade, target.shade);
}
