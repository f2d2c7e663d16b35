export const onboarding = {
  welcome: {
    title: 'Welcome to Tendril',
    message: 'A calm companion for IVF,\none day at a time.',
    stages: { title: 'Know what comes next', message: 'Each stage, with what to do and watch.' },
    doses: {
      title: 'Keep track of every dose',
      message: 'Reminders, and a record of each one.',
    },
    privacy: {
      title: 'Your data stays on this device',
      message: 'No account needed, and no adverts.',
    },
    start: 'Get started',
    restore: 'Restore from an export',
  },
  profile: {
    title: 'A little about you',
    message: 'This stays on your phone.',
  },
  fields: {
    nickname: 'Nickname',
    birthYear: 'Birth year',
    clinic: 'Clinic',
    clinicPhone: 'Clinic phone',
    clinicPhoneHint: 'So you can call with one tap. The out-of-hours number is best.',
  },
  errors: {
    nickname: 'Enter a name for us to call you.',
    tooLong: 'Use {{max}} characters or fewer.',
    birthYear: 'Enter a year from {{min}} to {{max}}.',
    clinicPhone: 'Enter a phone number, using digits, spaces and +.',
  },
};
