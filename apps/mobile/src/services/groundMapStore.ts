export type { GroundMapStore } from '@downroute/client';
