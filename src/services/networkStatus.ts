export type NetworkStatus = object;
