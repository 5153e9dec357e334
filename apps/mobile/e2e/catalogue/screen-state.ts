import type { TranslationKey } from '../../src/shared/i18n/i18n';
import type { Phone } from '../support/phone';
import { HOLDER, type Seed } from '../support/seed';

/** How to reach one state of a screen or sheet. */
export interface ScreenState {
  path: string;
  seed?: Seed;
  /** Runs before the launch, to set up the network or the device. */
  arrange?: (phone: Phone) => Promise<unknown>;
  needsPin?: boolean;
  /** Runs after the launch and the PIN. */
  act?: (phone: Phone) => Promise<unknown>;
  /** The text or label that shows that the state is reached. */
  expectedKey: TranslationKey;
  /** True when the state's text does not follow a later change of language. */
  hasFixedLanguage?: boolean;
  /** True for the first run, which comes before the choice of a language. */
  isEnglishOnly?: boolean;
}

export type ScreenStates = Record<string, ScreenState>;

export const REVOKED_HOLDER: Seed = { ...HOLDER, patchProfile: () => ({ isRevoked: true }) };

/** Fills the fields that each of `states` leaves out from `defaults`. */
export function defineStates(
  defaults: Omit<ScreenState, 'expectedKey'>,
  states: Record<string, Partial<ScreenState> & Pick<ScreenState, 'expectedKey'>>,
): ScreenStates {
  return Object.fromEntries(Object.entries(states).map(([name, state]) => [name, { ...defaults, ...state }]));
}

/** Returns the defaults of a screen behind the PIN. */
export function guardByPin(path: string) {
  return { path, seed: HOLDER, needsPin: true };
}

export async function reachState(phone: Phone, state: ScreenState) {
  if (state.isEnglishOnly) phone.language = 'en';
  await state.arrange?.(phone);
  await phone.launch(state.path, state.seed);
  if (state.needsPin) await phone.enterPin();
  await state.act?.(phone);
  await phone.expectText(state.expectedKey);
}
