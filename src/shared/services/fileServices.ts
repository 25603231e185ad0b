export type FileServices = {};
