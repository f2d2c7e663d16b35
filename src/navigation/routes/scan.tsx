import { ScanReportScreen } from '@/screens/scan/ScanReportScreen';

import { Stack } from '../stack';

export type ScanParamList = {
  ScanReport: { cycleId: string };
};

export function renderScanRoutes() {
  return <Stack.Screen name="ScanReport" component={ScanReportScreen} />;
}
