export const account = {
  title: 'Account',
  vip: {
    name: 'Tendril VIP',
    summary: {
      free: 'Scan reports, keep every cycle',
      pending: 'Waiting for your payment',
      active: 'Active on this phone',
      lapsed: 'Ended. Your records are all still here.',
    },
  },
  signIn: { title: 'Sign in', summary: 'Optional, for VIP and scanning' },
};
