import type { AppDependencies } from './runtime';

/** Validates the two settings of a release build. `trustedKeysJson` is the JWK Set that `GET /keys` returns. */
export function parseReleaseConfig(
  apiUrl: string | undefined,
  trustedKeysJson: string | undefined,
): Pick<AppDependencies, 'apiUrl' | 'initialTrustedKeys'> {
  if (!apiUrl?.startsWith('https://'))
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, got ${apiUrl}`);
  const initialTrustedKeys = trustedKeysJson ? JSON.parse(trustedKeysJson).keys : undefined;
  if (!Array.isArray(initialTrustedKeys))
    throw new Error('EXPO_PUBLIC_TRUSTED_KEYS must be a JWK Set with a keys array');
  return { apiUrl, initialTrustedKeys };
}
