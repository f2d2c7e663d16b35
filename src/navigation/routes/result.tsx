export type ResultParamList = {
  EditBloodDraw: { cycleId: string; resultId?: string };
  EditFollicleScan: { cycleId: string; scanId?: string };
};

export function renderResultRoutes() {
  return null;
}
