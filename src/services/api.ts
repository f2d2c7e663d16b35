export type Api = object;
