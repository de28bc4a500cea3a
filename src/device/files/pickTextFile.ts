import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  size: number;
  readText(): Promise<string>;
}

/** Opens the system file picker. Resolves to null when the user cancels. */
export async function pickTextFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  // The browser supplies a Blob; a phone supplies the URI of a copy in the cache.
  const file = asset.file ?? new File(asset.uri);
  return { name: asset.name, size: file.size, readText: () => file.text() };
}
