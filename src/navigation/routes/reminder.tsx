import { ReminderSettingsScreen } from '@/screens/reminders/ReminderSettingsScreen';

import { Stack } from '../stack';

export type ReminderParamList = {
  ReminderSettings: undefined;
};

export function renderReminderRoutes() {
  return <Stack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />;
}
