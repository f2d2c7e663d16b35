export type AccountParamList = {
  Paywall: { feature?: 'scan' | 'cycles' | 'cardStyles' };
  SignIn: undefined;
  Account: undefined;
};

export function renderAccountRoutes() {
  return null;
}
