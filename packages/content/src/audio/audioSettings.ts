/**
 * Part of every clip's file name hash, so a change renders all clips again.
 * Increment scriptRevision after editing a script in audio/. Durations are in seconds.
 */
export const AUDIO_SETTINGS = {
  scriptRevision: 1,
  voice: 'cmu_us_slt_arctic_hts',
  vocoder: { postfilter: 0.3, gainDb: -12 },
  duration: {
    scale: 1.08,
    primaryVowelScale: 1.25,
    otherVowelScale: 0.9,
    primaryVowelMinimum: 0.11,
    phoneMinimum: 0.035,
  },
  pitch: {
    startHz: 178,
    dipHz: 172,
    dipOffset: 0.08,
    lastAccent: { onsetHz: 198, peakHz: 218 },
    otherAccent: { onsetHz: 188, peakHz: 200 },
    peakFraction: 0.45,
    fallHz: 160,
    fallOffset: 0.12,
    endHz: 146,
  },
  padding: { before: 0.06, after: 0.1 },
  loudnessDb: -20,
  sampleRateHz: 24000,
  bitRate: '40k',
} as const;
