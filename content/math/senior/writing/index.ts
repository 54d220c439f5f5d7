export * from '../../../kit';
export * from './choices';
export * from './notation';
export * from './phrases';
export * from './template';
export * from './trigTable';
