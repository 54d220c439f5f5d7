export * from './cast';
export type { Dice } from './dice';
export * from './formulas';
export type * from './types';
export * from './units';
export * from './wording';
