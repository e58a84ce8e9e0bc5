export * from './changeDetection';
export * from './changes';
export * from './edits';
export * from './endpoints';
