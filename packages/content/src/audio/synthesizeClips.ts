import fs from 'node:fs';
import path from 'node:path';

import { PACKAGE_DIRECTORY } from '../contentPaths';
import { runInTemporaryDirectory } from '../fileSystem';
import { AUDIO_SETTINGS } from './audioSettings';
import { encodeClips } from './encodeClips';
import type { Syllable } from './parseIpa';
import {
  createPitchContour,
  createSegments,
  formatLabels,
  formatPitchTier,
  getSpeechInterval,
  type Interval,
} from './prosody';
import { runProgram } from './runProgram';

interface Clip {
  /** Prefix of the clip's intermediate files. */
  name: string;
  words: Syllable[][];
}

const FESTIVAL_SCRIPT = path.join(PACKAGE_DIRECTORY, 'audio', 'write_labels.scm');
const PRAAT_SCRIPT = path.join(PACKAGE_DIRECTORY, 'audio', 'apply_pitch.praat');
const VOICE_FILE_NAME = 'voice.htsvoice';
/** hts_engine always runs its vocoder; one sample per 5 ms frame makes that nearly free. */
const DURATION_ONLY_OPTIONS = ['-s', '200', '-p', '1'];

function formatLabelCommand({ name, words }: Clip): string {
  const entries = words.map((syllables, wordIndex) => {
    const pronunciation = syllables.map(
      ({ phones, stress }) => `((${phones.join(' ')}) ${stress === 'none' ? 0 : 1})`,
    );
    return `("${name}word${wordIndex}" nil (${pronunciation.join(' ')}))`;
  });
  const accents = words.flat().map(({ stress }) => (stress === 'primary' ? 1 : 0));
  return `(write_labels '(${entries.join(' ')}) '(${accents.join(' ')}) "${name}.lab")`;
}

/** Writes `<name>.lab` for each clip, and returns the path of Festival's voice file. */
async function writeLabels(clips: Clip[], directory: string): Promise<string> {
  const commands = [
    `(voice_${AUDIO_SETTINGS.voice})`,
    ...clips.map(formatLabelCommand),
    '(format t "%s" (cadr (assoc_string "-m" hts_engine_params)))',
  ];
  fs.writeFileSync(path.join(directory, 'batch.scm'), commands.join('\n'));
  return runProgram('festival', ['--batch', FESTIVAL_SCRIPT, 'batch.scm'], directory);
}

/** Copies the voice with global variance disabled, because it distorts short words. */
function copyVoice(voicePath: string, directory: string): void {
  const voice = fs.readFileSync(voicePath, 'latin1').replace(/(USE_GV\[\w+\]):1/g, '$1:0');
  fs.writeFileSync(path.join(directory, VOICE_FILE_NAME), voice, 'latin1');
}

/** Writes `<name>.flat.wav` and `<name>.PitchTier`, and returns the interval of speech. */
async function renderWaveform({ name, words }: Clip, directory: string): Promise<Interval> {
  const runEngine = (args: string[]): Promise<string> =>
    runProgram('hts_engine', ['-m', VOICE_FILE_NAME, ...args], directory);
  const pathPrefix = path.join(directory, name);

  await runEngine([...DURATION_ONLY_OPTIONS, '-od', `${name}.predicted.lab`, `${name}.lab`]);
  const segments = createSegments(fs.readFileSync(`${pathPrefix}.predicted.lab`, 'utf8'), words);
  fs.writeFileSync(`${pathPrefix}.timed.lab`, formatLabels(segments));
  fs.writeFileSync(`${pathPrefix}.PitchTier`, formatPitchTier(createPitchContour(segments)));

  const { postfilter, gainDb } = AUDIO_SETTINGS.vocoder;
  const vocoderOptions = ['-vp', '-b', String(postfilter), '-g', String(gainDb)];
  await runEngine([...vocoderOptions, '-ow', `${name}.flat.wav`, `${name}.timed.lab`]);
  return getSpeechInterval(segments);
}

/** Returns one MP3 per pronunciation. Festival, Praat and ffmpeg each start once per call. */
export function synthesizeClips(pronunciations: Syllable[][][]): Promise<Buffer[]> {
  const { padding, loudnessDb } = AUDIO_SETTINGS;
  const clips = pronunciations.map((words, index) => ({ name: `clip${index}`, words }));
  return runInTemporaryDirectory(async (directory) => {
    copyVoice(await writeLabels(clips, directory), directory);

    const rows = ['name\tstart\tend\n'];
    for (const clip of clips) {
      const { start, end } = await renderWaveform(clip, directory);
      rows.push(`${clip.name}\t${start - padding.before}\t${end + padding.after}\n`);
    }
    fs.writeFileSync(path.join(directory, 'clips.tsv'), rows.join(''));

    const praatArgs = ['--no-pref-files', '--run', PRAAT_SCRIPT, directory, String(loudnessDb)];
    await runProgram('praat', praatArgs, directory);
    return encodeClips(clips.map(({ name }) => path.join(directory, `${name}.wav`)));
  });
}
