export interface AppInfo {
  version: string;
  buildNumber: string;
}
