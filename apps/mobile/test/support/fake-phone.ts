import { createFakeDevice, FILE_PREFIX } from '../../dev/fake-device';
import type { DeviceServices, SqlDatabase } from '../../src/shared/device/device-services';
import type { Coordinates } from '../../src/shared/storage/records';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';
type StorageArea = 'database' | 'secureStore' | 'files';

/** One phone's storage, sensors and settings, and what the app has done with them. */
export class FakePhone {
  readonly storage = new Map<string, string>();
  /** Every write to this area fails. */
  failingStorageArea: StorageArea | undefined;
  isOnline = true;
  readonly permissions: Record<'camera' | 'location', PermissionStatus> = {
    camera: 'undetermined',
    location: 'undetermined',
  };
  permissionPromptAnswer: PermissionStatus = 'granted';
  /** Undefined for a phone that never gets a fix. */
  position: Coordinates | undefined = { lat: 12.971599, lon: 77.594566 };
  /** The picture that the user picks. Undefined cancels the picker. */
  galleryImage: { uri: string; qrPayload?: string } | undefined;
  biometricSensor: 'absent' | 'accepts' | 'rejects' = 'absent';

  clipboardText = '';
  isBrightnessRaised = false;
  isCaptureBlocked = false;
  settingsOpenCount = 0;
  readonly announcements: string[] = [];
  readonly deletedImageUris: string[] = [];
  readonly loadedFontFamilies = new Set<string>();
  readonly openedUrls: string[] = [];
  readonly playedAudioUrls: string[] = [];
  readonly sharedFiles: { mimeType: string; content: string }[] = [];

  readonly networkListeners = new Set<(state: { isConnected: boolean }) => void>();
  readonly appStateListeners = new Set<(state: 'active' | 'inactive' | 'background') => void>();
  /** Present while a camera preview is mounted. */
  onBarcodeScanned: ((result: { data: string }) => void) | undefined;

  readonly device = this.createDevice();

  private createDevice(): DeviceServices {
    const device = createFakeDevice(this.storage);
    const { secureStore, files } = device;
    return {
      ...device,
      openDatabase: async () => this.wrapDatabase(await device.openDatabase()),
      deleteDatabase: this.wrapWrite('database', device.deleteDatabase),
      secureStore: {
        ...secureStore,
        setItem: this.wrapWrite('secureStore', secureStore.setItem),
        deleteItem: this.wrapWrite('secureStore', secureStore.deleteItem),
      },
      files: {
        ...files,
        write: this.wrapWrite('files', files.write),
        delete: this.wrapWrite('files', files.delete),
        share: async (fileName, mimeType) => {
          const content = Buffer.from(this.storage.get(FILE_PREFIX + fileName) ?? '', 'base64').toString();
          this.sharedFiles.push({ mimeType, content });
        },
      },
      deletePickedImage: async (uri) => void this.deletedImageUris.push(uri),
      biometrics: {
        isAvailable: async () => this.biometricSensor !== 'absent',
        authenticate: async () => this.biometricSensor === 'accepts',
      },
      raiseBrightness: async () => {
        this.isBrightnessRaised = true;
        return async () => void (this.isBrightnessRaised = false);
      },
      setCaptureBlocked: async (isBlocked) => void (this.isCaptureBlocked = isBlocked),
      openSettings: async () => void (this.settingsOpenCount += 1),
    };
  }

  /** A failing transaction runs its statements first, so that it has to roll back. */
  private wrapDatabase(database: SqlDatabase): SqlDatabase {
    return {
      ...database,
      runTransaction: (statements) =>
        database.runTransaction(
          this.failingStorageArea === 'database' ? [...statements, { sql: 'DISK FULL' }] : statements,
        ),
    };
  }

  private wrapWrite<Arguments extends unknown[]>(
    area: StorageArea,
    write: (...args: Arguments) => Promise<void>,
  ): (...args: Arguments) => Promise<void> {
    return async (...args) => {
      if (this.failingStorageArea === area) throw new Error(`write to area=${area} failed`);
      await write(...args);
    };
  }
}
