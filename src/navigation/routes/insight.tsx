import { CompareCyclesScreen } from '@/screens/insight/CompareCyclesScreen';
import { CycleSummaryScreen } from '@/screens/insight/CycleSummaryScreen';

import { Stack } from '../stack';

export type InsightParamList = {
  CompareCycles: undefined;
  CycleSummary: { cycleId: string };
};

export function renderInsightRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="CompareCycles" component={CompareCyclesScreen} />
      <Stack.Screen name="CycleSummary" component={CycleSummaryScreen} />
    </Stack.Group>
  );
}
