import type { Location } from '../location';

export const deviceLocation: Location = {};
