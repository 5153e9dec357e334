import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceServices } from '../device/device-services';
import { runStorageOperation } from './local-store';
import { SECURE_STORE_KEYS } from './secure-store-keys';

export const PIN_LENGTH = 4;
const ATTEMPTS_PER_LOCKOUT = 5;
const MAX_FAILED_PIN_COUNT = 10;
const LOCKOUT_MS = 30 * 60_000;
// No iteration count protects four digits from an offline search; the secure store and the lockout do.
const PBKDF2_ITERATIONS = 2000;

export interface PinRecord {
  pinHash: string;
  pinSalt: string;
  failedPinCount: number;
  /** Phone time in milliseconds; 0 when there is no lockout. */
  lockedUntil: number;
  isBiometricUnlockEnabled: boolean;
}

export interface PinState {
  record: PinRecord | undefined;
  /** Whether the holder has proven the PIN since launch or the last auto-lock. Never stored. */
  isUnlocked: boolean;
}

function hashPin(pin: string, pinSalt: string): string {
  return hex.encode(pbkdf2(sha256, pin, hex.decode(pinSalt), { c: PBKDF2_ITERATIONS }));
}

/** After this many failures, no wait helps, so a changed clock buys no more guesses. */
export function isPinExhausted(record: PinRecord): boolean {
  return record.failedPinCount >= MAX_FAILED_PIN_COUNT;
}

export function getRemainingAttemptCount(record: PinRecord): number {
  return ATTEMPTS_PER_LOCKOUT - (record.failedPinCount % ATTEMPTS_PER_LOCKOUT);
}

export class PinStore {
  readonly state: StoreApi<PinState>;
  private readonly device: DeviceServices;

  private constructor(device: DeviceServices, record: PinRecord | undefined) {
    this.device = device;
    this.state = createStore<PinState>(() => ({ record, isUnlocked: false }));
  }

  static async open(device: DeviceServices): Promise<PinStore> {
    const storedRecord = await device.secureStore.getItem(SECURE_STORE_KEYS.pin);
    return new PinStore(device, storedRecord ? JSON.parse(storedRecord) : undefined);
  }

  async setPin(pin: string): Promise<void> {
    const pinSalt = hex.encode(this.device.crypto.getRandomBytes(16));
    const isBiometricUnlockEnabled = this.state.getState().record?.isBiometricUnlockEnabled ?? false;
    const record = {
      pinHash: hashPin(pin, pinSalt),
      pinSalt,
      failedPinCount: 0,
      lockedUntil: 0,
      isBiometricUnlockEnabled,
    };
    await this.persistRecord(record);
    this.state.setState({ record, isUnlocked: true });
  }

  /** Unlocks on a match. The failure is persisted first, so that killing the app gives no free guess. */
  async verifyPin(pin: string): Promise<boolean> {
    const record = this.getRecord();
    if (isPinExhausted(record) || Date.now() < record.lockedUntil) return false;

    const failedPinCount = record.failedPinCount + 1;
    const lockedUntil = failedPinCount % ATTEMPTS_PER_LOCKOUT === 0 ? Date.now() + LOCKOUT_MS : 0;
    const failedRecord = { ...record, failedPinCount, lockedUntil };
    await this.persistRecord(failedRecord);
    if (hashPin(pin, record.pinSalt) !== record.pinHash) {
      this.state.setState({ record: failedRecord });
      return false;
    }
    await this.updateRecord({ failedPinCount: 0, lockedUntil: 0 });
    this.unlock();
    return true;
  }

  setBiometricUnlockEnabled(isBiometricUnlockEnabled: boolean): Promise<void> {
    return this.updateRecord({ isBiometricUnlockEnabled });
  }

  unlock(): void {
    this.state.setState({ isUnlocked: true });
  }

  lock(): void {
    this.state.setState({ isUnlocked: false });
  }

  async clearPin(): Promise<void> {
    await runStorageOperation(() => this.device.secureStore.deleteItem(SECURE_STORE_KEYS.pin));
    this.state.setState({ record: undefined, isUnlocked: false });
  }

  private getRecord(): PinRecord {
    const { record } = this.state.getState();
    if (!record) throw new Error('no PIN record is stored');
    return record;
  }

  private async updateRecord(patch: Partial<PinRecord>): Promise<void> {
    const record = { ...this.getRecord(), ...patch };
    await this.persistRecord(record);
    this.state.setState({ record });
  }

  private persistRecord(record: PinRecord): Promise<void> {
    return runStorageOperation(() =>
      this.device.secureStore.setItem(SECURE_STORE_KEYS.pin, JSON.stringify(record)),
    );
  }
}
