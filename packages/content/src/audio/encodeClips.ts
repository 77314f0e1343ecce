import fs from 'node:fs';
import path from 'node:path';

import { runInTemporaryDirectory } from '../fileSystem';
import { AUDIO_SETTINGS } from './audioSettings';
import { runProgram } from './runProgram';

// prettier-ignore
const OUTPUT_OPTIONS = [
  '-ac', '1', '-ar', String(AUDIO_SETTINGS.sampleRateHz), '-b:a', AUDIO_SETTINGS.bitRate,
  '-map_metadata', '-1', '-fflags', '+bitexact', '-flags:a', '+bitexact',
];

/** Encodes every file of inputPaths as MP3 in one ffmpeg process, through audioFilter. */
export function encodeClips(inputPaths: string[], audioFilter = 'anull'): Promise<Buffer[]> {
  return runInTemporaryDirectory(async (directory) => {
    const inputs = inputPaths.flatMap((inputPath) => ['-i', inputPath]);
    const outputNames = inputPaths.map((_, index) => `${index}.mp3`);
    const outputs = outputNames.flatMap((outputName, index) =>
      ['-map', `${index}:a:0`, '-af', audioFilter].concat(OUTPUT_OPTIONS, outputName),
    );
    await runProgram('ffmpeg', ['-nostdin', '-v', 'error', ...inputs, ...outputs], directory);
    return outputNames.map((outputName) => fs.readFileSync(path.join(directory, outputName)));
  });
}

/** Encodes editors' recordings at the loudness of the synthesized clips. */
export function encodeRecordings(inputPaths: string[]): Promise<Buffer[]> {
  return encodeClips(inputPaths, `loudnorm=I=${AUDIO_SETTINGS.loudnessDb}`);
}
