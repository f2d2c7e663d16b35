export const reminder = {
  channels: { reminders: 'Reminders', timeCritical: 'Time-critical reminders' },
};
