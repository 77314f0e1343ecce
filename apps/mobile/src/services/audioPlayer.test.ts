import * as Audio from 'expo-audio';

import { createAudioPlayer } from './audioPlayer';

const mockPlayer = {
  replace: jest.fn(),
  setPlaybackRate: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
};

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn(() => mockPlayer),
}));

test('100 clips play through one native player', async () => {
  const audioPlayer = createAudioPlayer();

  for (let index = 0; index < 100; index += 1)
    await audioPlayer.playClip(`file:///${index}.mp3`, 1);

  expect(mockPlayer.play).toHaveBeenCalledTimes(100);
  expect(Audio.createAudioPlayer).toHaveBeenCalledTimes(1);
});

test('audio is configured to play with the silent switch on', () => {
  createAudioPlayer();

  expect(Audio.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test('the first clip waits for the audio mode', async () => {
  const events: string[] = [];
  jest.mocked(Audio.setAudioModeAsync).mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    events.push('configured');
  });
  mockPlayer.play.mockImplementationOnce(() => events.push('played'));

  await createAudioPlayer().playClip('file:///pulse.mp3', 1);

  expect(events).toEqual(['configured', 'played']);
});

test('slow playback uses pitch correction', async () => {
  await createAudioPlayer().playClip('file:///pulse.mp3', 0.7);

  expect(mockPlayer.setPlaybackRate).toHaveBeenCalledWith(0.7, 'high');
});
