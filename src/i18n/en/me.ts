export const me = {
  privacy: {
    crashReports: {
      title: 'Send crash reports',
      subtitle: 'Tells us, through Sentry, where the app failed. Never includes what you entered.',
    },
  },
};
