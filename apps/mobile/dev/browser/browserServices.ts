import { getDocumentAsync } from 'expo-document-picker';

import type {
  AudioPlayer,
  Device,
  FileExchange,
  Notifications,
  Services,
} from '../../src/types/services';
import { devSettingsStore } from '../devSettings';
import { createBrowserFileStore } from './browserFileStore';

/** A browser cannot schedule local notifications, so reminders are written to the console. */
const browserNotifications: Notifications = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  replaceReminders: async (reminders) => console.debug('Scheduled reminders', reminders),
  subscribeToTaps: () => () => undefined,
};

const browserFileExchange: FileExchange = {
  async shareTextFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file && { sizeBytes: file.size, readText: () => file.text() };
  },
};

/** expo-audio leaves the browser's rejection of an interrupted `play()` unhandled. */
function createBrowserAudioPlayer(): AudioPlayer {
  const audio = new Audio();
  return {
    async playClip(uri, playbackRate) {
      audio.src = uri;
      audio.playbackRate = playbackRate;
      await audio.play().catch((error: DOMException) => {
        if (error.name !== 'AbortError') throw error;
      });
    },
    stopPlayback: () => audio.pause(),
  };
}

/** Creates the services that the browser preview lacks. */
export async function createBrowserServices(device: Device): Promise<Partial<Services>> {
  return {
    audioPlayer: createBrowserAudioPlayer(),
    device: {
      ...device,
      // react-native-web has no `setColorScheme` and no `sendAccessibilityEvent`.
      applyTheme: () => undefined,
      moveScreenReaderFocus: () => undefined,
      openSystemSettings: async () => void devSettingsStore.setState({ notifications: 'allow' }),
    },
    fileExchange: browserFileExchange,
    fileStore: await createBrowserFileStore(),
    notifications: browserNotifications,
  };
}
