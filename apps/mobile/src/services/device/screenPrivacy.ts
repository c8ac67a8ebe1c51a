import type { ScreenPrivacy } from '../screenPrivacy';

export const deviceScreenPrivacy: ScreenPrivacy = {};
