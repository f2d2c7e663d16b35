export type ScanParamList = {
  ScanReport: { cycleId: string };
};

export function renderScanRoutes() {
  return null;
}
