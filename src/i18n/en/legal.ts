export const legal = {
  terms: {
    link: 'Terms',
    title: 'Terms of use',
    sections: [
      {
        heading: 'Your clinic comes first',
        body: 'Tendril records what your clinic has prescribed and reminds you of it. It gives no medical advice, never suggests a dose and never judges a result. If Tendril and your clinic differ, follow your clinic. In an emergency, call your local emergency number.',
      },
      {
        heading: 'Reminders',
        body: 'Reminders depend on your phone, which can delay or silence them when it is off, saving battery or set not to disturb you. For a dose whose timing is critical, such as the trigger shot, set a second alarm.',
      },
      {
        heading: 'Your records',
        body: 'Your records are yours, and are kept only on this phone. We can’t recover them if you lose the phone or remove the app, so export a copy from time to time.',
      },
      {
        heading: 'Tendril VIP',
        body: 'VIP is a monthly subscription, sold by your app store at the price shown before you buy. It renews each month until you cancel it in the store, and then runs to the end of the month you have paid for. The store handles payments and refunds. Removing the app or deleting your account doesn’t cancel it. When VIP ends, you can still read and export everything, and your reminders carry on.',
      },
      {
        heading: 'Scanning reports',
        body: 'Values read from a photo can be wrong. Check each one against the report before you save it. Scan only reports that you have the right to use.',
      },
      {
        heading: 'Your account',
        body: 'An account is optional, and you can delete it at any time. One purchase gives VIP to one account at a time.',
      },
      {
        heading: 'Your rights',
        body: 'Nothing here limits the rights that the law gives you. Your app store’s own terms also apply to the app and the subscription.',
      },
    ],
  },
  privacy: {
    link: 'Privacy',
    title: 'Privacy policy',
    sections: [
      {
        heading: 'Your records stay on this phone',
        body: 'Your profile, cycles, medications, results and journal are stored on this phone and left out of its cloud backups. We can’t see them. They leave only when you export them or share a card. Tendril has no adverts and no tracking.',
      },
      {
        heading: 'If you sign in',
        body: 'Tendril doesn’t contact our server until you ask for a sign-in code. The server keeps your email address, an account number and the status of your subscription until you delete the account. It uses your network address to limit repeated sign-in attempts. The email with your code doesn’t mention treatment.',
      },
      {
        heading: 'If you subscribe',
        body: 'Apple or Google takes the payment, and we never see your card. When you’re signed in, the store receives your account number, and our server checks your purchase with the store.',
      },
      {
        heading: 'If you scan a report',
        body: 'With your consent, the photo goes to our own server, which reads it and doesn’t keep it. No other company receives it. The photo may show your name. You can withdraw your consent in Me, under Privacy.',
      },
      {
        heading: 'Crash reports',
        body: 'Crash reports are off until you turn them on. They go to Sentry, and hold the app’s version, your phone’s system version and where the app failed, never your records.',
      },
      {
        heading: 'Deleting your data',
        body: 'Delete all data, in Me, removes everything from this phone. Delete account, in Me under Account, removes your account and email address from our server. The store’s reference for a purchase stays there, linked to no account, so that a refunded purchase can’t be used again.',
      },
      {
        heading: 'Questions',
        body: 'You can reach us through the support contact on Tendril’s page in your app store.',
      },
    ],
  },
};
