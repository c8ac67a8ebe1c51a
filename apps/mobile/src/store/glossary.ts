export { showGlossaryTerm } from '@downroute/client';
