export * from './actionForm';
export * from './authForms';
export * from './conflictDifferences';
export * from './connectionSummary';
export * from './credits';
export * from './profileForm';
export * from './ranks';
