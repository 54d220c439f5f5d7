export * from './alphabet';
export * from './gaps';
export * from './reading';
export * from './topic';
export * from './words';
