import type { Runtime } from '../../../shared/runtime/runtime';
import type { ShareFile } from '../../../shared/storage/records';

const RETENTION_MS = 24 * 60 * 60_000;

export function getShareFileExpiry(shareFile: ShareFile): Date {
  return new Date(Date.parse(shareFile.createdAt) + RETENTION_MS);
}

/** Deletes expired files, files without a record, and records whose file the system has cleared. */
export function purgeShareFiles({ store, device }: Runtime): Promise<void> {
  return store.update(async ({ shareFiles }) => {
    const fileNames = await device.files.list();
    const retainedFiles = shareFiles.filter(
      (shareFile) =>
        getShareFileExpiry(shareFile).getTime() > Date.now() && fileNames.includes(shareFile.localPath),
    );
    for (const fileName of fileNames) {
      if (!retainedFiles.some(({ localPath }) => localPath === fileName)) await device.files.delete(fileName);
    }
    return { shareFiles: retainedFiles.length === shareFiles.length ? shareFiles : retainedFiles };
  });
}
