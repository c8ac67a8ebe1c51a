import type { Push } from '../push';

export const devicePush: Push = { registerDevice: () => Promise.resolve(null) };
