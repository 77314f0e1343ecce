/** Maps a time in [0, 1] to a value in [0, 1]. */
export type Waveform = (time: number) => number;

const ECG_BASELINE = 0.32;
const ECG_DURATION_MINUTES = 3 / 60;

function getGaussian(time: number, centre: number, width: number): number {
  return Math.exp(-(((time - centre) / width) ** 2));
}

function getSigmoid(time: number, centre: number, width: number): number {
  return 1 / (1 + Math.exp((centre - time) / width));
}

function getSine(time: number, cycleCount: number): number {
  return Math.sin(2 * Math.PI * cycleCount * time);
}

function sumTerms(values: readonly number[], getTerm: (value: number) => number): number {
  return values.reduce((sum, value) => sum + getTerm(value), 0);
}

function listBeatTimes(rate: number): number[] {
  const beatCount = Math.round(rate * ECG_DURATION_MINUTES);
  return Array.from({ length: beatCount }, (_, index) => (index + 0.45) / beatCount);
}

/** Sums a QRS complex and a T wave at each of `beatTimes`, and a P wave at each of `pWaveTimes`. */
function getEcgValue(
  time: number,
  beatTimes: readonly number[],
  pWaveTimes = beatTimes.map((beat) => beat - 0.045),
): number {
  const getComplex = (beat: number): number =>
    0.66 * getGaussian(time, beat, 0.007) -
    0.26 * getGaussian(time, beat + 0.014, 0.006) +
    0.16 * getGaussian(time, beat + 0.06, 0.017);
  return (
    ECG_BASELINE +
    sumTerms(beatTimes, getComplex) +
    sumTerms(pWaveTimes, (centre) => 0.1 * getGaussian(time, centre, 0.012))
  );
}

export function getSinusRhythm(time: number, rate: number): number {
  return getEcgValue(time, listBeatTimes(rate));
}

/** `rate` is in beats per minute; rhythms with fixed beat times ignore it. */
export const ECG_RHYTHMS: Record<string, (time: number, rate: number) => number> = {
  sinus: getSinusRhythm,
  irregular: (time) => getEcgValue(time, [0.08, 0.22, 0.55, 0.67, 0.9]),
  af: (time) =>
    getEcgValue(time, [0.08, 0.21, 0.5, 0.61, 0.88], []) +
    0.035 * getSine(time, 27) +
    0.02 * getSine(time, 41),
  flutter: (time) => getEcgValue(time, listBeatTimes(60), []) + 0.2 * ((time * 15) % 1) - 0.14,
  vt: (time) => 0.08 + 0.84 * Math.abs(getSine(time, 4)),
  vf: (time) =>
    0.5 + 0.22 * getSine(time, 11) + 0.14 * getSine(time, 17.3) + 0.1 * getSine(time, 6.4),
  flat: (time) => 0.48 + 0.01 * getSine(time, 2),
  arrest: (time) => getEcgValue(time, [0.08, 0.28]),
  restart: (time) => getEcgValue(time, [0.52, 0.71, 0.9]),
  pause: (time) => getEcgValue(time, [0.08, 0.26, 0.72, 0.9]),
  ectopic: (time) =>
    getEcgValue(time, [0.08, 0.29, 0.7, 0.9]) +
    0.68 * getGaussian(time, 0.44, 0.02) -
    0.34 * getGaussian(time, 0.495, 0.026),
  block: (time) => getEcgValue(time, [0.2, 0.76], [0.05, 0.15, 0.36, 0.47, 0.58, 0.69, 0.93]),
  'st-elevation': (time, rate) =>
    getSinusRhythm(time, rate) +
    sumTerms(
      listBeatTimes(rate),
      (beat) =>
        0.36 * (getSigmoid(time, beat + 0.008, 0.002) - getSigmoid(time, beat + 0.085, 0.008)),
    ),
  weak: (time, rate) => 0.36 + 0.28 * getSinusRhythm(time, rate),
};

export const BREATHING_PATTERNS: Record<string, Waveform> = {
  normal: (time) => 0.5 + 0.3 * getSine(time, 4),
  fast: (time) => 0.5 + 0.3 * getSine(time, 11),
  slow: (time) => 0.5 + 0.3 * getSine(time, 1.5),
  shallow: (time) => 0.5 + 0.08 * getSine(time, 6),
  deep: (time) => 0.5 + 0.5 * getSine(time, 3),
  'deep-fast': (time) => 0.5 + 0.5 * getSine(time, 10),
  pause: (time) => 0.5 + (Math.abs(time - 0.5) > 0.25 ? 0.36 * getSine(time, 8) : 0),
  stopped: (time) => 0.5 + Math.max(0, 0.5 - time) * getSine(time, 7),
  periodic: (time) => 0.5 + 0.5 * Math.max(0, getSine(time, 1.5)) * getSine(time, 18),
  gasping: (time) =>
    0.15 +
    sumTerms([0.12, 0.48, 0.9], (centre) => (0.9 - 0.6 * centre) * getGaussian(time, centre, 0.02)),
  irregular: (time) => 0.5 + 0.26 * getSine(time, 5) + 0.2 * getSine(time, 8.3),
};

export const GRAPH_SHAPES: Record<string, Waveform> = {
  rising: (time) => 0.08 + 0.84 * time + 0.06 * getSine(time, 3) * (1 - time),
  falling: (time) => 0.92 - 0.84 * time + 0.06 * getSine(time, 3) * (1 - time),
  steady: () => 0.5,
  high: () => 0.88,
  low: () => 0.14,
  sudden: (time) => 0.06 + 0.84 * getSigmoid(time, 0.5, 0.008),
  drop: (time) => 0.9 - 0.8 * getSigmoid(time, 0.5, 0.012),
  gradual: (time) => 0.06 + 0.8 * time ** 1.6,
  stepwise: (time) =>
    0.08 + sumTerms([0.22, 0.47, 0.72], (centre) => 0.27 * getSigmoid(time, centre, 0.004)),
  taper: (time) =>
    0.92 - sumTerms([0.22, 0.47, 0.72], (centre) => 0.27 * getSigmoid(time, centre, 0.004)),
  spike: (time) => 0.14 + 0.82 * getGaussian(time, 0.5, 0.06),
  episode: (time) => 0.08 + 0.75 * (getSigmoid(time, 0.32, 0.015) - getSigmoid(time, 0.64, 0.015)),
  peak: (time) => 0.08 + 0.85 * getGaussian(time, 0.46, 0.22),
  dip: (time) => 0.85 - 0.75 * getGaussian(time, 0.48, 0.16),
  intermittent: (time) => 0.08 + 0.72 * getSigmoid(-getSine(time, 3.45), 0.1, 0.04),
  occasional: (time) =>
    0.08 + sumTerms([0.2, 0.7], (centre) => 0.5 * getGaussian(time, centre, 0.03)),
  waves: (time) =>
    0.08 + sumTerms([0.16, 0.44, 0.72], (centre) => 0.8 * getGaussian(time, centre, 0.07)),
  fluctuating: (time) =>
    0.5 +
    (0.27 * getSine(time, 4) + 0.18 * getSine(time, 6.5)) * (1 - getSigmoid(time, 0.84, 0.02)),
  relapse: (time) =>
    0.08 + 0.75 * (1 - getSigmoid(time, 0.2, 0.05)) + 5.2 * Math.max(0, time - 0.6) ** 2,
  flare: (time) => 0.3 + 0.03 * getSine(time, 8) * (1 - time) + 0.64 * getGaussian(time, 0.58, 0.1),
  setback: (time) => 0.1 + 0.85 * time - 0.42 * getGaussian(time, 0.6, 0.08),
  plateau: (time) => 0.8 - 0.74 * Math.exp(-7 * time),
  fading: (time) => 0.07 + 0.85 * Math.exp(-4.5 * time),
  lingering: (time) => 0.32 + 0.6 * Math.exp(-7 * time),
};
