export type MeParamList = {
  EditProfile: undefined;
  Restore: undefined;
};

export function renderMeRoutes() {
  return null;
}
