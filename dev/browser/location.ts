export { browserLocation } from '../../apps/web/src/services/location';
