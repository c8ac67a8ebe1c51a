import type { UploadFile } from '@downroute/client';

export type PhotoSource = 'camera' | 'library';

export type PickResult = { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' };

/** Picks photos, and keeps document photos on the device by their media id. */
export interface Photos {
  /** The picked photo is a JPEG that stays at `uri` until `removePhotosExcept`. */
  pickPhoto: (source: PhotoSource) => Promise<PickResult>;
  createUploadFile: (uri: string) => Promise<UploadFile>;
  readPhoto: (uri: string) => Promise<Uint8Array<ArrayBuffer>>;
  storePhoto: (photoId: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Resolves with the URI of a stored photo, or null. */
  findPhoto: (photoId: string) => Promise<string | null>;
  /** Also removes picked photos. */
  removePhotosExcept: (photoIds: string[]) => Promise<void>;
}
