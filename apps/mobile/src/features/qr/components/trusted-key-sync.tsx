import { useTrustedKeyDownload } from '../lib/use-trusted-keys';

const MAX_KEY_AGE_MS = 6 * 60 * 60_000;

export function TrustedKeySync(): null {
  useTrustedKeyDownload(MAX_KEY_AGE_MS);
  return null;
}
