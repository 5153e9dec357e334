import type { Schemas } from '../api/api-types';
import type { LanguageCode } from '../i18n/languages';

// These shapes are stored on phones. Changing one needs a step in migrations.ts.

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Settings {
  /** Absent until the first-run choice. */
  language?: LanguageCode;
  theme: ThemePreference;
  activeProfileId?: string;
  /** Server time minus phone time. */
  clockOffsetMs: number;
  /** The end of each form's block after three wrong codes, in phone time, by form key. */
  otpBlockEndTimes: Record<string, number>;
  /** The last `GET /keys` response; it replaces the keys of the build. */
  trustedKeys?: Schemas['Jwk'][];
  hasFreshStartNotice?: boolean;
}

export const DEFAULT_SETTINGS: Settings = { theme: 'system', clockOffsetMs: 0, otpBlockEndTimes: {} };

export type Profile = Schemas['Profile'] &
  Omit<Schemas['Registration'], 'profile'> & {
    id: string;
    identityNumber: string;
    virtualId?: string;
    colorIndex: number;
    /** The latest TOTP time step that the server consumed. */
    consumedTotpStep?: number;
    isRevoked?: boolean;
    lastSyncedAt: string;
    createdAt: string;
  };

export type ServiceRequest = Schemas['StatusReport'] & {
  id: string;
  profileId?: string;
  /** The last four digits of the identifier that the request named. */
  identifierSuffix?: string;
  /** Lets a later registration recognise the request without its identifier being stored. */
  identifierHash?: string;
  shareFileId?: string;
  /** Whether the profile was refreshed after this address update completed. */
  isAppliedToProfile?: boolean;
  submittedAt: string;
  lastCheckedAt?: string;
};

export interface ShareFile {
  id: string;
  profileId?: string;
  kind: Schemas['ShareKind'] | 'document';
  /** The name within `DeviceServices.files`; iOS changes absolute paths on each update. */
  localPath: string;
  /** Stored only for a profile's file, which the PIN protects. */
  shareCode?: string;
  createdAt: string;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

export type CentreOrigin = Coordinates | { pin: string };

export interface CentreCache {
  origin: CentreOrigin;
  centres: Schemas['Centre'][];
  fetchedAt: string;
}

export interface StoredData {
  settings: Settings;
  centreCache: CentreCache | undefined;
  profiles: Profile[];
  requests: ServiceRequest[];
  shareFiles: ShareFile[];
}

export const EMPTY_DATA: StoredData = {
  settings: DEFAULT_SETTINGS,
  centreCache: undefined,
  profiles: [],
  requests: [],
  shareFiles: [],
};

export function patchRecord<Item extends { id: string }>(
  records: Item[],
  id: string,
  patch: Partial<Item>,
): Item[] {
  return records.map((record) => (record.id === id ? { ...record, ...patch } : record));
}

export function upsertRecord<Item extends { id: string }>(records: Item[], item: Item): Item[] {
  const isStored = records.some((record) => record.id === item.id);
  return isStored ? records.map((record) => (record.id === item.id ? item : record)) : [...records, item];
}
