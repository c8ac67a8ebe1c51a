import type { PhotoStore } from '@downroute/client';

export type PhotoSource = 'camera' | 'library';

export type PickResult = { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' };

/** Picks photos and stores them. */
export interface Photos extends PhotoStore {
  /** The picked photo is a JPEG that stays at `uri` until `removePhotosExcept`. */
  pickPhoto: (source: PhotoSource) => Promise<PickResult>;
}
