import type { Location } from '../../apps/mobile/src/services/location';

export const browserLocation: Location = {};
