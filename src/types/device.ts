import type { ComponentType } from "react";
import type { View } from "react-native";

export type PermissionState = "granted" | "denied" | "undetermined";

export interface KeyValueStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Reminders {
  /** Replaces the daily notification, requesting permission if necessary. */
  schedule(timeHHmm: string): Promise<"scheduled" | "denied">;
  cancel(): Promise<void>;
  permission(): Promise<PermissionState>;
}

export interface Clock {
  now(): Date;
  uses24HourFormat(): boolean;
}

export interface PixelSize {
  width: number;
  height: number;
}

/** Each method resolves when the user cancels the share sheet, and rejects only on failure. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Returns a PNG of `view` as base64. */
  captureImage(view: View, size: PixelSize): Promise<string>;
  shareImage(base64Png: string, fileName: string): Promise<void>;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a QR code is in view. */
  onScan: (text: string) => void;
  onError: () => void;
}

export interface Scanner {
  requestPermission(): Promise<PermissionState>;
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Returns the text of every QR code found in the image. */
  scanImage(uri: string): Promise<string[]>;
}

/** Each method resolves to null when the user cancels the picker. */
export interface Photos {
  /** Returns a small square data URI, which outlives the picker's cache file. */
  pickProfilePhoto(): Promise<string | null>;
  pickPicture(options: { allowsCropping: boolean }): Promise<string | null>;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface Files {
  saveTextFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels the picker. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Haptics {
  playTap(): void;
  playSuccess(): void;
}

export interface ScreenReader {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribe(listener: (isEnabled: boolean) => void): () => void;
}

export interface SystemUi {
  hideSplash(): void;
  applyTheme(colorScheme: "dark" | "light", backgroundColor: string): void;
  openAppSettings(): void;
}

export interface Device {
  storage: KeyValueStorage;
  reminders: Reminders;
  clock: Clock;
  sharing: Sharing;
  clipboard: Clipboard;
  scanner: Scanner;
  photos: Photos;
  files: Files;
  haptics: Haptics;
  screenReader: ScreenReader;
  systemUi: SystemUi;
}
