import type { Widgets } from '../widgets';

export const deviceWidgets: Widgets = {};
