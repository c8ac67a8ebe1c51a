export * from './calendarDate';
export * from './format';
export * from './zones';
