import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '../../apps/mobile/src/services/files';

export const browserFiles: Files = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null;
  },
};
