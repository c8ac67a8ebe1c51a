export { NotamCard } from './NotamCard';
export { NotamList } from './NotamList';
