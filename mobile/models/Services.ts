import type { ConnectorClientFactory } from '@/api/ConnectorClient';
import type {
  AppLifecycle,
  Biometrics,
  Camera,
  Clock,
  DeviceSystem,
  DocumentSharer,
  FileStore,
  Haptics,
  ImageEncoder,
  KeyValueStorage,
  LocationProvider,
  NetworkMonitor,
  OrientationLock,
  SecureStorage,
} from '@/device/types';

/** What the sync engine needs. It has no React in it, so it also runs on Node. */
export interface SyncServices {
  createConnectorClient: ConnectorClientFactory;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  files: FileStore;
  clock: Clock;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  system: DeviceSystem;
}

/** Everything outside the app. An entry point passes it to `App`. */
export interface Services extends SyncServices {
  camera: Camera;
  imageEncoder: ImageEncoder;
  location: LocationProvider;
  biometrics: Biometrics;
  orientation: OrientationLock;
  haptics: Haptics;
  documents: DocumentSharer;
}
