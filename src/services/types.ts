import type { ComponentType, Ref } from 'react';
import type { RefreshControlProps, StyleProp, ViewStyle } from 'react-native';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** A recorded or imported video in the cache directory. */
export interface VideoFile {
  uri: string;
  contentType: string;
}

export interface CameraRecorder {
  /** Resolves after stopRecording or at maxDurationSec, and rejects if no file was written. */
  recordVideo(maxDurationSec: number): Promise<VideoFile>;
  stopRecording(): void;
}

export interface CameraPreviewProps {
  ref: Ref<CameraRecorder>;
  style: StyleProp<ViewStyle>;
  /** The recorder can be used after this call. */
  onReady(): void;
  onError(): void;
}

export interface Camera {
  /** Prompts on first use, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  Preview: ComponentType<CameraPreviewProps>;
}

export interface Gallery {
  /** Prompts on first use, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves to null if the user closes the picker. */
  pickVideo(): Promise<VideoFile | null>;
  /** The selection that was made while Android had destroyed the app's activity, if any. */
  getPendingVideo(): Promise<VideoFile | null>;
}

export interface VideoMetadata {
  /** Rejects if the file cannot be decoded. */
  readDurationSec(uri: string): Promise<number>;
  readSizeBytes(uri: string): Promise<number>;
}

/** Files that survive a restart. They are addressed by name, because their URIs can change. */
export interface ClipFiles {
  /** Moves the file at sourceUri into persistent storage. */
  storeFile(sourceUri: string, fileName: string): Promise<void>;
  /** Resolves to null if fileName does not exist. */
  getFileUri(fileName: string): Promise<string | null>;
  /** Does nothing if fileName does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Deletes a video in the cache directory that will not be stored. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes the videos, thumbnails and shared files that are left in the cache directory. */
  deleteTemporaryFiles(): Promise<void>;
}

export interface UploadRequest {
  file: VideoFile;
  target: { url: string; fields: Record<string, string> };
  signal: AbortSignal;
  /** fraction is between 0 and 1. */
  onProgress(fraction: number): void;
}

export interface Uploader {
  /** Rejects when signal aborts, the connection fails or the object store refuses the file. */
  uploadFile(request: UploadRequest): Promise<void>;
}

export interface Thumbnails {
  /** Resolves to the URI of a JPEG in the cache directory. */
  createThumbnail(videoUri: string, timeSec: number): Promise<string>;
}

export interface SystemSettings {
  openSettings(): Promise<void>;
}

export type HapticFeedback = 'impact' | 'success' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export interface Speech {
  /** Resolves when the utterance ends, is stopped or fails. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): () => void;
}

/** Each method opens the system share sheet, and resolves if the user dismisses it. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareTextFile(file: { fileName: string; content: string; mimeType: string }): Promise<void>;
  /** Downloads the MP4 at url first, and rejects if the download fails. */
  shareRemoteClip(clip: { url: string; fileName: string }): Promise<void>;
}

export interface DateTimePickerProps {
  /** The part of `value` that the user changes. The other part is kept. */
  mode: 'date' | 'time';
  value: Date;
  maximumDate: Date;
  isDark: boolean;
  onChange(value: Date): void;
  /** Called when the picker has closed itself and must be unmounted. */
  onClose(): void;
}

/** Everything that the app needs from its device. The entry point passes it to App. */
export interface Services {
  apiUrl: string;
  tokenStorage: TokenStorage;
  camera: Camera;
  gallery: Gallery;
  videoMetadata: VideoMetadata;
  clipFiles: ClipFiles;
  uploader: Uploader;
  thumbnails: Thumbnails;
  systemSettings: SystemSettings;
  haptics: Haptics;
  speech: Speech;
  keepAwake: KeepAwake;
  sharing: Sharing;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
}
