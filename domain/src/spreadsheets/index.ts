export * from './baseline';
export * from './columns';
export * from './inventoryExport';
export * from './preview';
export * from './text';
