export type AppInfo = object;
