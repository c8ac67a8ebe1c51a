import type { GroundMapStore } from '@downroute/client';
import { Directory, File, Paths } from 'expo-file-system';

// The system may empty the cache directory, which would lose the maps in flight.
function getDirectory(): Directory {
  return new Directory(Paths.document, 'ground-maps');
}

function getFile(icao: string): File {
  return new File(getDirectory(), `${encodeURIComponent(icao)}.json`);
}

export const deviceGroundMapStore: GroundMapStore = {
  async readMap(icao) {
    const file = getFile(icao);
    return file.exists ? file.text() : null;
  },

  async writeMap(icao, text) {
    getDirectory().create({ idempotent: true });
    // A full device then leaves the previous map intact.
    const partialFile = new File(getDirectory(), `${encodeURIComponent(icao)}.partial`);
    partialFile.write(text);
    await partialFile.move(getFile(icao), { overwrite: true });
  },

  removeAllMaps() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
    return Promise.resolve();
  },
};
