import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DeviceServices } from './device-services';

/** The system can clear the cache at any time, so the directory is created on each use. */
function getShareDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'share-files');
  directory.create({ idempotent: true });
  return directory;
}

export const nativeFiles: DeviceServices['files'] = {
  list: async () =>
    getShareDirectory()
      .list()
      .map((entry) => entry.name),
  write: async (fileName, content) => new File(getShareDirectory(), fileName).write(content),
  delete: async (fileName) => new File(getShareDirectory(), fileName).delete(),
  share: (fileName, mimeType) => shareAsync(new File(getShareDirectory(), fileName).uri, { mimeType }),
};

export async function deletePickedImage(uri: string): Promise<void> {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

export async function saveAudio(content: Uint8Array): Promise<string> {
  const file = new File(Paths.cache, 'captcha.wav');
  file.write(content);
  return file.uri;
}
