export * from './errors';
export * from './limits';
export * from './ocr';
export * from './questions';
export * from './study';
