export type SqlValue = string | number | Uint8Array | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

export interface SqlDatabase {
  query: <Row>(sql: string) => Promise<Row[]>;
  /** Applies all of `statements` or none. Callers must not overlap transactions. */
  runTransaction: (statements: SqlStatement[]) => Promise<void>;
}

/** The capabilities that only a phone provides. Each entry point passes an implementation to the app root. */
export interface DeviceServices {
  openDatabase: () => Promise<SqlDatabase>;
  /** Closes the database if it is open and deletes its file, even a corrupt one. */
  deleteDatabase: () => Promise<void>;
  secureStore: {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    deleteItem: (key: string) => Promise<void>;
  };
  crypto: {
    getRandomBytes: (byteCount: number) => Uint8Array;
    /** Creates an AES-256-GCM cipher whose output is the nonce, the ciphertext and the tag. */
    createCipher: (key: Uint8Array) => Promise<Cipher>;
  };
  /** One flat directory in the app's cache. */
  files: {
    list: () => Promise<string[]>;
    write: (fileName: string, content: Uint8Array) => Promise<void>;
    delete: (fileName: string) => Promise<void>;
    share: (fileName: string, mimeType: string) => Promise<void>;
  };
  /** Deletes the copy that the image picker leaves in the app's cache. */
  deletePickedImage: (uri: string) => Promise<void>;
  /** Replaces the one cached WAV file, and resolves to a URI that the audio player can open. */
  saveAudio: (content: Uint8Array) => Promise<string>;
  biometrics: {
    isAvailable: () => Promise<boolean>;
    authenticate: (promptMessage: string, cancelLabel: string) => Promise<boolean>;
  };
  /** Sets full brightness and resolves to a function that restores the previous level. */
  raiseBrightness: () => Promise<() => Promise<void>>;
  /** Blocks screenshots, recordings and the app-switcher preview. */
  setCaptureBlocked: (isBlocked: boolean) => Promise<void>;
  openSettings: () => Promise<void>;
}

export interface Cipher {
  encrypt: (plaintext: Uint8Array) => Promise<Uint8Array>;
  decrypt: (sealedData: Uint8Array) => Promise<Uint8Array>;
}
