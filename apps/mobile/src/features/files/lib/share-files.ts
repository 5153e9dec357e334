import { generateId } from '../../../shared/lib/random';
import type { Runtime } from '../../../shared/runtime/runtime';
import type { ShareFile, StoredData } from '../../../shared/storage/records';

const FILE_TYPES: Record<ShareFile['kind'], { extension: string; mimeType: string }> = {
  document: { extension: 'pdf', mimeType: 'application/pdf' },
  ekyc: { extension: 'zip', mimeType: 'application/zip' },
  qr: { extension: 'zip', mimeType: 'application/zip' },
};

interface NewShareFile extends Pick<ShareFile, 'kind' | 'profileId'> {
  content: Uint8Array;
  shareCode: string;
}

/** Writes the file and its record. `getRelatedChanges` joins the record's transaction. */
export async function saveShareFile(
  { device, store }: Runtime,
  { kind, profileId, content, shareCode }: NewShareFile,
  getRelatedChanges?: (data: StoredData, shareFile: ShareFile) => Partial<StoredData>,
): Promise<ShareFile> {
  const id = generateId(device);
  const shareFile: ShareFile = {
    id,
    kind,
    profileId,
    shareCode: profileId ? shareCode : undefined,
    localPath: `mohar-${kind}-${id.slice(0, 8)}.${FILE_TYPES[kind].extension}`,
    createdAt: new Date().toISOString(),
  };
  // The write runs inside the update, so that a purge cannot see the file before its record.
  await store.update(async (data) => {
    await device.files.write(shareFile.localPath, content);
    return { ...getRelatedChanges?.(data, shareFile), shareFiles: [...data.shareFiles, shareFile] };
  });
  return shareFile;
}

export function openShareSheet({ device }: Runtime, shareFile: ShareFile): Promise<void> {
  return device.files.share(shareFile.localPath, FILE_TYPES[shareFile.kind].mimeType);
}
