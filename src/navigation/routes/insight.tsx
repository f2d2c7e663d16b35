export type InsightParamList = {
  CompareCycles: undefined;
  CycleSummary: { cycleId: string };
};

export function renderInsightRoutes() {
  return null;
}
