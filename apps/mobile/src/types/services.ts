import type { HostInstance } from 'react-native';

import type { Billing } from './billing';
import type { Catalog, MediaFile } from './catalog';
import type { LocalDate, Settings } from './learner';

export type Unsubscribe = () => void;

export interface Clock {
  getCurrentTime(): Date;
}

/** The subset of AsyncStorage in use. `multiSet` is atomic on disk. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(rows: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Paths are relative to the app's document directory, whose location changes on app updates. */
export interface FileStore {
  /** Resolves to undefined when the file does not exist. */
  readText(path: string): Promise<string | undefined>;
  /** Atomic: an interrupted write never leaves a partial file at `path`. */
  writeFile(path: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
  /** Returns undefined when the file does not exist. */
  findUri(path: string): string | undefined;
  /** Lists file paths recursively. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Resolves to 0 when the directory does not exist. */
  measureDirectoryBytes(directoryPath: string): Promise<number>;
  /** Deletes a file or a directory, if it exists. */
  deletePath(path: string): Promise<void>;
}

/** Each method rejects on a network error, a timeout, an error status or an invalid body. */
export interface CatalogClient {
  fetchVersion(): Promise<number>;
  fetchCatalog(): Promise<Catalog>;
  fetchTopicMedia(topicId: string): Promise<MediaFile[]>;
  fetchMediaFile(file: MediaFile): Promise<Uint8Array<ArrayBuffer>>;
}

export interface Network {
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface AudioPlayer {
  playClip(uri: string, playbackRate: number): Promise<void>;
  stopPlayback(): void;
}

export interface Speech {
  /** Interrupts the current utterance. Resolves when the new one ends or is interrupted. */
  speakText(text: string, locale: string): Promise<void>;
  stopSpeaking(): void;
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface Reminder {
  date: LocalDate;
  triggerAt: Date;
  title: string;
  body: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(channelName: string): Promise<NotificationPermission>;
  replaceReminders(reminders: Reminder[], channelName: string): Promise<void>;
  subscribeToTaps(listener: () => void): Unsubscribe;
}

export interface Device {
  /** Preferred language codes, most preferred first. */
  getLanguageCodes(): string[];
  createUuid(): string;
  /** Resolves to the SHA-256 digest of the UTF-8 bytes of `text`, in hexadecimal. */
  computeChecksum(text: string): Promise<string>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  openSystemSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  hideSplashScreen(): void;
  /** Sets the colour scheme of system views, such as the share sheet, and the window background. */
  applyTheme(preference: Settings['theme'], backgroundColor: string): void;
  moveScreenReaderFocus(element: HostInstance): void;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileExchange {
  shareTextFile(fileName: string, text: string): Promise<void>;
  /** Resolves to undefined when the picker is cancelled. */
  pickFile(): Promise<PickedFile | undefined>;
}

export interface Services {
  audioPlayer: AudioPlayer;
  billing: Billing;
  catalogClient: CatalogClient;
  clock: Clock;
  device: Device;
  fileExchange: FileExchange;
  fileStore: FileStore;
  haptics: Haptics;
  lifecycle: Lifecycle;
  network: Network;
  notifications: Notifications;
  speech: Speech;
  storage: KeyValueStorage;
}
