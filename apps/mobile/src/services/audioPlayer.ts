import * as Audio from 'expo-audio';

import type { AudioPlayer } from '../types/services';

/** Plays every clip through one native player: Android limits the number of live players. */
export function createAudioPlayer(): AudioPlayer {
  let player: Audio.AudioPlayer | undefined;
  const audioModeSettled = Promise.allSettled([
    Audio.setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }),
  ]);

  return {
    async playClip(uri, playbackRate) {
      await audioModeSettled;
      player ??= Audio.createAudioPlayer();
      player.replace({ uri });
      player.setPlaybackRate(playbackRate, 'high');
      player.play();
    },
    stopPlayback() {
      player?.pause();
    },
  };
}
