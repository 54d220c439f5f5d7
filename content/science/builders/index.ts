export * from './facts';
export * from './groups';
export * from './puzzles';
export * from './sequences';
