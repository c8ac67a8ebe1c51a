import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { Files } from '../files';

export const deviceFiles: Files = {
  async pickFile() {
    // No type filter: mail and cloud apps often label .ics and .txt files as generic binary data.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readText: () => file.text() };
  },
};
