export const me = {
  footnote: 'Your data stays on this device.',
  profile: {
    title: 'Edit profile',
    born: 'Born {{year}}',
    height: 'Height',
    weight: 'Weight',
    centimetres: 'cm',
    kilograms: 'kg',
    invalidHeight: 'Enter a height in centimetres, from {{min}} to {{max}}.',
    invalidWeight: 'Enter a weight in kilograms, from {{min}} to {{max}}.',
    loadFailed: 'Your profile didn’t load',
  },
  mood: { title: 'Mood and milestones', subtitle: 'Your journal and cards' },
  reminders: {
    title: 'Reminders',
    onTime: 'On time',
    early: '{{duration}} early',
    withQuietHours: '{{lead}} · quiet {{start}} – {{end}}',
  },
  appearance: {
    title: 'Appearance',
    modes: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
  },
  privacy: {
    title: 'Privacy',
    summary: 'App lock, crash reports',
    summaryWithLock: 'App lock is on',
    onPhoneHeading: 'On this phone',
    sentHeading: 'Sent only if you allow it',
    appLock: {
      title: 'App lock',
      subtitle: 'Ask for your face, fingerprint or passcode after a minute away.',
      prompt: 'Turn on app lock',
      unavailable:
        'Set a passcode in your phone’s settings first. On Android, this needs version 11 or later.',
    },
    reminderText: {
      title: 'Reminder text',
      discreet: 'Discreet: no medication names',
      named: 'Shows medication names',
    },
    crashReports: {
      title: 'Send crash reports',
      subtitle: 'Tells us, through Sentry, where the app failed. Never includes what you entered.',
    },
    footnote: 'No adverts, no analytics and no tracking.',
  },
  lock: {
    title: 'Tendril is locked',
    message: 'Use your face, fingerprint or your phone’s passcode to continue.',
    unlock: 'Unlock',
    prompt: 'Unlock Tendril',
    turnedOff: 'App lock is now off, because this phone’s screen lock isn’t available.',
  },
  about: {
    title: 'About Tendril',
    version: 'Version {{version}}',
    versionWithBuild: 'Version {{version}} ({{buildNumber}})',
    safetyTitle: 'Your clinic comes first',
    safety:
      'Tendril records what your clinic prescribed. It never suggests a dose or judges a result, and its guidance is general information that has had no clinical review. Always follow your clinic’s instructions. In an emergency, call your local emergency number.',
    privacyTitle: 'Your data stays with you',
    privacy:
      'Your cycles, medications, results and journal are stored only on this phone. They leave it when you export or share them, or when you send a report photo for reading. Phone backups don’t include them, so export now and then.',
  },
  export: {
    title: 'Export all data',
    lastExport: 'Last export: {{date}}',
    never: 'Last export: never',
    preparing: 'Preparing your file…',
    message:
      'This file is your only backup, and it brings everything to a new phone. It holds your health data and isn’t encrypted, so keep it somewhere private.',
    confirm: 'Export',
    failed: 'The export couldn’t be made. Check that your phone has free space, then try again.',
  },
  restore: {
    title: 'Restore from a file',
    introTitle: 'Bring your data back',
    introMessage:
      'Choose a file that you exported from Tendril. You’ll see what it holds before anything changes.',
    chooseFile: 'Choose a file',
    chooseAnotherFile: 'Choose another file',
    summaryTitle: '{{nickname}}’s data',
    exportedAt: 'Exported {{date}} at {{time}}',
    counts: {
      cycle: 'Cycles',
      medication: 'Medications',
      doseLog: 'Doses logged',
      hormoneResult: 'Hormone results',
      follicleScan: 'Follicle scans',
      embryo: 'Embryos',
      moodEntry: 'Journal entries',
    },
    remindersTitle: 'Reminders will follow this file',
    remindersMessage: 'Check them against any change your clinic has made since it was exported.',
    restore: 'Restore',
    confirmTitle: 'Replace your data?',
    confirmMessage:
      'Everything now in Tendril will be replaced. Anything that isn’t in this file will be lost.',
    confirm: 'Replace',
    succeeded: 'Your data has been restored.',
    failed: 'The restore didn’t finish, and nothing was changed. Check your phone’s free space.',
    unchanged: 'Nothing on this phone was changed.',
    errors: {
      unreadable: {
        title: 'This file couldn’t be opened',
        message:
          'If it’s in cloud storage, download it first. Check that your phone has free space.',
      },
      tooLarge: {
        title: 'This file is too large',
        message:
          'It’s over {{megabytes}}\u00a0MB, far more than a Tendril export. Please check that it’s the right file.',
      },
      notText: {
        title: 'This file isn’t readable text',
        message:
          'It isn’t a Tendril export, or it was cut short or saved in another text encoding. Use the original file, whose name begins with “tendril-export”.',
      },
      empty: {
        title: 'This file is empty',
        message: 'It may not have finished downloading. Download or export it again.',
      },
      foreign: {
        title: 'This isn’t a Tendril export',
        message: 'Look for a file whose name begins with “tendril-export”.',
      },
      truncated: {
        title: 'This export is cut short or damaged',
        message:
          'It may not have finished downloading, or it may have been edited. Download or export it again.',
      },
      wrongEncoding: {
        title: 'This export was saved in another text encoding',
        message: 'Use the original file, or save this one again as UTF-8.',
      },
      newerVersion: {
        title: 'This export is from a newer Tendril',
        message: 'Update the app, then choose the file again.',
      },
      invalidRecord: {
        title: 'Part of this export is damaged',
        message:
          'A value is missing or invalid. Use the original file, or export again.\n\nTechnical detail: {{path}}',
      },
      inconsistent: {
        title: 'This export’s records don’t fit together',
        message:
          'Some are missing, repeated or in conflict. Use the original file, or export again.',
      },
    },
  },
  deleteAll: {
    title: 'Delete all data',
    warningTitle: 'This can’t be undone',
    warningMessage: 'We keep no copy. This erases from your phone:',
    items: {
      treatment: 'Cycles, tasks, medications and doses',
      results: 'Results, scans and embryo records',
      journal: 'Your journal and milestones',
      profile: 'Your profile, settings and sign-in',
      reminders: 'All reminders, even the trigger shot’s',
    },
    exportFirst: 'Export a copy first',
    keptNote:
      'If you have VIP or an account, this doesn’t cancel or close them. You can do that from Me first.',
    keyword: 'DELETE',
    fieldLabel: 'Type {{keyword}} to confirm',
    fieldError: 'Type the word {{keyword}} to go ahead.',
    confirm: 'Delete everything',
    failed: 'Not everything could be deleted. Please try again.',
    succeeded: 'Everything has been deleted from this phone.',
  },
};
