export type EmbryoParamList = {
  Embryos: { cycleId: string };
};

export function renderEmbryoRoutes() {
  return null;
}
