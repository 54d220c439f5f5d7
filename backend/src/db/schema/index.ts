export * from './accounts';
export * from './bank';
export * from './progress';
