export { getCategory } from './category';
export { isOutage } from './outages';
export { getSeverity } from './severity';
