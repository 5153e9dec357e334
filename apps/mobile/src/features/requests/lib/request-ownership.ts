import { sha256 } from '@noble/hashes/sha2.js';
import { hex, utf8 } from '@scure/base';
import type { Profile, StoredData } from '../../../shared/storage/records';

export function hashIdentifier(residentIdentifier: string): string {
  return hex.encode(sha256(utf8.decode(residentIdentifier)));
}

/** Gives `profile` the requests and files that were made for its number before it was registered. */
export function assignRequestsToProfile(
  { requests, shareFiles }: StoredData,
  profile: Profile,
): Pick<StoredData, 'requests' | 'shareFiles'> {
  const identifierHash = hashIdentifier(profile.identityNumber);
  const ownRequests = new Set(requests.filter((request) => request.identifierHash === identifierHash));
  const ownFileIds = new Set([...ownRequests].map(({ shareFileId }) => shareFileId));
  return {
    requests: requests.map((request) =>
      // A registration fetches the current record, so an update that has completed needs no refresh.
      ownRequests.has(request)
        ? { ...request, profileId: profile.id, isAppliedToProfile: request.status === 'completed' }
        : request,
    ),
    shareFiles: shareFiles.map((shareFile) =>
      ownFileIds.has(shareFile.id) ? { ...shareFile, profileId: profile.id } : shareFile,
    ),
  };
}
