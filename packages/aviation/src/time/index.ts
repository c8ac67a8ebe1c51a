export * from './calendarDate';
export * from './format';
