export type TokenStorage = object;
