export const reminder = {
  channels: { reminders: 'Reminders', timeCritical: 'Time-critical reminders' },
  notification: {
    titles: {
      routine: 'Reminder',
      trigger: 'Time-critical reminder',
      renewal: 'Open Tendril to keep your reminders',
    },
    notes: {
      trigger: 'The exact time matters.',
      renewal: 'Later reminders are set when you open the app.',
    },
    timed: {
      yesterday: '{{subject}} due yesterday at {{time}}',
      today: '{{subject}} due at {{time}}',
      tomorrow: '{{subject}} due tomorrow at {{time}}',
    },
    untimed: {
      yesterday: '{{subject}} planned for yesterday',
      today: '{{subject}} planned for today',
      tomorrow: '{{subject}} planned for tomorrow',
    },
    itemCount_one: '{{count}} item',
    itemCount_other: '{{count}} items',
    followUp: 'Not confirmed yet: {{subject}} due at {{time}}',
    triggerName: 'Trigger shot ({{drugs}})',
  },
  problems: {
    permissionNotRequested: {
      title: 'Turn on reminders',
      message: 'Get a reminder for each dose and visit.',
    },
    permission: {
      title: 'Reminders are off',
      message: 'Allow notifications in Settings.',
    },
    channel: {
      title: 'Some reminders are blocked',
      message: 'Turn them back on in Settings.',
    },
    scheduling: {
      title: 'Some reminders couldn’t be set',
      message: 'Tap to try again. Until then, use your phone’s alarm.',
    },
    exactAlarm: {
      title: 'Reminders may arrive late',
      message: 'Allow alarms in Settings.',
    },
  },
  settingsFailed: 'Settings couldn’t be opened. Look for Tendril in your phone’s settings.',
  settings: {
    title: 'Reminders',
    ready: {
      title: 'Reminders are on',
      message: 'They’re set for up to 7\u00a0days, and renewed whenever you open Tendril.',
    },
    timing: 'Timing',
    lead: {
      label: 'How long before a dose or visit?',
      onTime: 'On time',
      hint: 'An injection you haven’t confirmed gets a second reminder 30\u00a0minutes after its time.',
    },
    quiet: {
      title: 'Quiet hours',
      subtitle: 'Injections and the trigger shot always remind you',
      start: 'From',
      end: 'Until',
      hint: 'Other reminders move to the start or end of quiet hours, whichever is nearer.',
      sameTimes: 'Choose different times to start and end.',
    },
    privacy: 'Privacy',
    names: {
      title: 'Show names',
      subtitle: 'Anyone who sees your lock screen could read them',
      example: 'Example',
      exampleName: 'Folic acid 400\u00a0mcg',
    },
    delivery: 'Delivery',
    test: {
      title: 'Send a test reminder',
      subtitle: 'Check that you can see and hear it',
      sent: 'A test reminder will arrive in {{seconds}}\u00a0seconds. Try locking your phone.',
      blocked: 'Turn reminders on first, at the top of this screen.',
      failed: 'The test reminder couldn’t be set. Please try again.',
      notificationTitle: 'Test reminder',
      notificationBody: 'This is how your reminders will arrive.',
    },
    battery: {
      title: 'Battery optimisation is on',
      subtitle: 'It can delay reminders. Turn it off for Tendril.',
    },
    power: {
      title: 'Your phone’s power manager',
      subtitle: 'Let Tendril start and run in the background.',
    },
    footnote:
      'Reminders follow silent mode. For the trigger shot, set an alarm in your clock app too.',
  },
};
