import type { NumberSeparators } from '@rowpad/protocol/values/number';
import type { ComponentType, Ref, RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  /** Atomic for one key. Rejects when the disk is full. */
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Keys match /^[\w.-]+$/ and values stay under 2 KB. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Paths are relative to the document directory, whose absolute path changes on an iOS update. */
export interface FileStore {
  /** Moves a temporary file to `path`, creating directories as needed. */
  importFile(temporaryUri: string, path: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  /** Succeeds when the file is absent. */
  deleteFile(path: string): Promise<void>;
  /** The files directly in `directory`; empty when it is absent. */
  listFiles(directory: string): Promise<{ path: string; byteCount: number }[]>;
  /** A URI for the Image component. */
  getUri(path: string): string;
}

export interface Clock {
  /** Epoch milliseconds. The user can move it in either direction. */
  getNow(): number;
  /** Milliseconds since the phone booted. The user cannot move it; it may pause in deep sleep. */
  getUptime(): number;
  /** Returns a function that cancels the timer. */
  startTimer(delayMs: number, callback: () => void): Unsubscribe;
}

export interface NetworkMonitor {
  /** Whether any network is attached. A LAN without internet access counts. */
  isConnected(): boolean;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type AppActivity = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getActivity(): AppActivity;
  subscribe(listener: (activity: AppActivity) => void): Unsubscribe;
}

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  getState(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}

export interface Barcode {
  text: string;
  /** As expo-camera names it: qr, ean13, upc_a, code128 and so on. */
  symbology: string;
}

export interface TemporaryImage {
  uri: string;
  width: number;
  height: number;
}

export interface ViewfinderHandle {
  takePhoto(): Promise<TemporaryImage>;
}

export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>;
  style?: StyleProp<ViewStyle>;
  isTorchOn: boolean;
  onReady?(): void;
  /** The camera could not start. */
  onError?(): void;
  /** Scanning is on while this is set. */
  onBarcode?(barcode: Barcode): void;
}

export interface Camera {
  permission: Permission;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface EncodedImage extends TemporaryImage {
  byteCount: number;
}

export interface ImageEncoder {
  /** Upright, with the longer side at most `maxPx`, and never enlarged. */
  encodePhoto(
    uri: string,
    options: { maxPx: number; format: 'jpg' | 'png' },
  ): Promise<EncodedImage>;
  /** Renders a mounted view to a temporary PNG and returns its URI. */
  captureView(view: RefObject<View | null>): Promise<string>;
  deleteTemporaryImage(uri: string): Promise<void>;
}

export interface LocationFix {
  latitude: number;
  longitude: number;
  accuracyMetres: number | null;
  /** Epoch milliseconds at which the fix was measured. */
  timestamp: number;
}

export interface LocationProvider {
  permission: Permission;
  /** Reports fixes until unsubscribed. The first may be one that the system cached long ago. */
  watchLocation(onFix: (fix: LocationFix) => void, onError: (error: unknown) => void): Unsubscribe;
}

export interface Biometrics {
  isAvailable(): Promise<boolean>;
  authenticate(prompt: string): Promise<boolean>;
}

export interface OrientationLock {
  lock(orientation: 'portrait' | 'landscape'): Promise<void>;
  unlock(): Promise<void>;
}

export interface Haptics {
  signalSuccess(): void;
  signalError(): void;
  signalSelection(): void;
}

export interface DocumentSharer {
  /** Prints `html` to a PDF on the device and opens the share sheet. Sizes are in points. */
  sharePdf(document: {
    html: string;
    fileName: string;
    pageWidth: number;
    pageHeight: number;
    /** For iOS, which ignores the CSS page margin that Android follows. */
    margin: number;
  }): Promise<void>;
}

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  separators: NumberSeparators;
}

export interface DeviceSystem {
  deviceName: string;
  getLocale(): DeviceLocale;
  getRandomBytes(byteCount: number): Uint8Array;
  openSettings(): Promise<void>;
  /** Hides the app's content in the app switcher. */
  setContentProtected(isProtected: boolean): Promise<void>;
}
