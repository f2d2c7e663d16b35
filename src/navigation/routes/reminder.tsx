export type ReminderParamList = {
  ReminderSettings: undefined;
};

export function renderReminderRoutes() {
  return null;
}
