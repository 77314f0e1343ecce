import { AUDIO_SETTINGS } from './audioSettings';
import { isVowelPhone, type Syllable } from './parseIpa';

/** Times are in seconds. */
export interface Interval {
  start: number;
  end: number;
}

export interface Segment extends Interval {
  label: string;
  kind: 'pause' | 'consonant' | 'vowel' | 'primaryVowel';
}

interface PitchPoint {
  time: number;
  frequencyHz: number;
}

const HTS_UNITS_PER_SECOND = 1e7;
/** Longer than either padding, so trimming stays inside the waveform. */
const PAUSE_DURATION = 0.12;

function getSegmentKinds(words: Syllable[][]): Segment['kind'][] {
  const phoneKinds = words.flat().flatMap(({ phones, stress }) => {
    const vowelKind = stress === 'primary' ? 'primaryVowel' : 'vowel';
    return phones.map((phone) => (isVowelPhone(phone) ? vowelKind : 'consonant'));
  });
  return ['pause', ...phoneKinds, 'pause'];
}

function scaleDuration(predictedDuration: number, kind: Segment['kind']): number {
  const settings = AUDIO_SETTINGS.duration;
  const duration = predictedDuration * settings.scale;
  switch (kind) {
    case 'pause':
      return PAUSE_DURATION;
    case 'primaryVowel':
      return Math.max(duration * settings.primaryVowelScale, settings.primaryVowelMinimum);
    case 'vowel':
      return Math.max(duration * settings.otherVowelScale, settings.phoneMinimum);
    case 'consonant':
      return Math.max(duration, settings.phoneMinimum);
  }
}

/** Retimes predictedLabels, the output of `hts_engine -od`, so stressed vowels stand out. */
export function createSegments(predictedLabels: string, words: Syllable[][]): Segment[] {
  const lines = predictedLabels.trim().split('\n');
  const kinds = getSegmentKinds(words);
  if (lines.length !== kinds.length) {
    throw new Error(`hts_engine returned ${lines.length} segments, expected ${kinds.length}`);
  }
  let end = 0;
  return kinds.map((kind, index) => {
    const [predictedStart, predictedEnd, label = ''] = lines[index]?.split(' ') ?? [];
    const duration = (Number(predictedEnd) - Number(predictedStart)) / HTS_UNITS_PER_SECOND;
    const start = end;
    end += scaleDuration(duration, kind);
    return { start, end, label, kind };
  });
}

export function getSpeechInterval(segments: Segment[]): Interval {
  const phones = segments.filter(({ kind }) => kind !== 'pause');
  return {
    start: Math.min(...phones.map(({ start }) => start)),
    end: Math.max(...phones.map(({ end }) => end)),
  };
}

/** Returns a falling contour with a peak on each primary stress, the highest on the last. */
export function createPitchContour(segments: Segment[]): PitchPoint[] {
  const { pitch } = AUDIO_SETTINGS;
  const speech = getSpeechInterval(segments);
  const vowels = segments.filter(({ kind }) => kind === 'primaryVowel');
  const accentPoints = vowels.flatMap(({ start, end }, index) => {
    const isLast = index === vowels.length - 1;
    const { onsetHz, peakHz } = isLast ? pitch.lastAccent : pitch.otherAccent;
    const dip = { time: start - pitch.dipOffset, frequencyHz: pitch.dipHz };
    const fall = { time: end + pitch.fallOffset, frequencyHz: pitch.fallHz };
    return [
      ...(dip.time > (vowels[index - 1]?.end ?? speech.start) ? [dip] : []),
      { time: start, frequencyHz: onsetHz },
      { time: start + (end - start) * pitch.peakFraction, frequencyHz: peakHz },
      ...(isLast && fall.time < speech.end ? [fall] : []),
    ];
  });
  const startsWithAccent = vowels[0]?.start === speech.start;
  return [
    ...(startsWithAccent ? [] : [{ time: speech.start, frequencyHz: pitch.startHz }]),
    ...accentPoints,
    { time: speech.end, frequencyHz: pitch.endHz },
  ];
}

export function formatLabels(segments: Segment[]): string {
  const formatTime = (time: number): number => Math.round(time * HTS_UNITS_PER_SECOND);
  return segments
    .map(({ start, end, label }) => `${formatTime(start)} ${formatTime(end)} ${label}\n`)
    .join('');
}

/** Returns points as a PitchTier in Praat's short text format. */
export function formatPitchTier(points: PitchPoint[]): string {
  const endTime = Math.max(...points.map(({ time }) => time)) + PAUSE_DURATION;
  const values = points.flatMap(({ time, frequencyHz }) => [time, frequencyHz]);
  const header = ['File type = "ooTextFile"', 'Object class = "PitchTier"', ''];
  return [...header, 0, endTime, points.length, ...values, ''].join('\n');
}
