import type { PlatformSignIn } from '../platformSignIn';

export const devicePlatformSignIn: PlatformSignIn = {};
