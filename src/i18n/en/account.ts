import { legal } from './legal';

export const account = {
  title: 'Account',
  signedIn: 'Signed in',
  storedData: 'Your account holds your email and subscription, never your health records.',
  signedOut: { title: 'You’re signed out', message: 'Your records are still on this phone.' },
  unreachable: {
    title: 'We can’t reach your account just now',
    message: 'Your records and reminders work as usual.',
    lastChecked: 'Your plan is shown as it was on {{date}} at {{time}}.',
  },
  vip: {
    name: 'Tendril VIP',
    summary: {
      free: 'Scan reports, keep every cycle',
      pending: 'Waiting for your payment',
      active: 'Active, all features unlocked',
      lapsed: 'Ended. Your records are all here.',
    },
  },
  signIn: {
    title: 'Sign in',
    summary: 'Optional, for VIP and scanning',
    email: {
      title: 'Sign in by email',
      message: 'You only need an account to scan lab reports, or to take VIP to another phone.',
    },
    expired: {
      title: 'Sign in again',
      message: 'You were signed out. Your records and reminders are safe on this phone.',
    },
    emailLabel: 'Email',
    emailHint: 'We’ll send a six-digit code. There’s no password.',
    privacy: 'Signing in never uploads your records.',
    send: 'Send code',
    code: { title: 'Check your email', message: 'We sent a code to {{email}}.' },
    codeLabel: 'Six-digit code',
    codeHint: 'Valid for {{minutes}}\u00a0minutes. It may land in spam.',
    resend: 'Send a new code',
    resendIn_one: 'You can ask for a new code in {{count}}\u00a0second',
    resendIn_other: 'You can ask for a new code in {{count}}\u00a0seconds',
    resent: 'A new code is on its way.',
    done: 'You’re signed in.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your records stay on this phone. You’ll need to sign in again to scan reports.',
    done: 'You’re signed out.',
  },
  delete: {
    action: 'Delete account',
    inProgress: 'Deleting account…',
    title: 'Delete your account?',
    message:
      'Your account and email address are removed from our server for good. Your records stay on this phone.',
    subscription: {
      title: 'This doesn’t cancel VIP',
      message: 'To stop payments, cancel the subscription in your app store.',
    },
    failed: 'We couldn’t delete your account',
    done: 'Your account has been deleted.',
  },
  errors: {
    network: 'We couldn’t connect. Check your connection and try again.',
    timeout: 'That took too long. Please try again.',
    invalid_request: 'Enter an email address, such as name@example.com.',
    incompleteCode: 'Enter all six digits.',
    incorrect_code: 'That code isn’t right. Check the latest email and try again.',
    expired_code: 'That code has expired. Ask for a new one.',
    too_many_attempts: 'That was too many tries for this code. Ask for a new one.',
    rate_limited_one: 'That was too many tries. Please try again in a minute.',
    rate_limited_other: 'That was too many tries. Please try again in {{count}}\u00a0minutes.',
    rateLimitedForHours: 'That was too many tries. Please try again in {{hours}}\u00a0hours.',
    mail_unavailable: 'We couldn’t send the email. Please try again in a few minutes.',
    unknown: 'Something went wrong on our side. Please try again in a moment.',
  },
  paywall: {
    title: {
      general: 'Less typing, and room for every cycle',
      scan: 'Read lab reports from a photo with VIP',
      cycles: 'Keep every cycle together with VIP',
      cardStyles: 'Use every card style with VIP',
      active: 'You have VIP',
    },
    status: {
      active: 'Thank you for supporting Tendril.',
      paidUntil: 'Paid until {{date}}. Thank you.',
      ended: 'Your VIP has ended. Your records and reminders carry on.',
      endedOn: 'Your VIP ended on {{date}}. Your records and reminders carry on.',
    },
    benefits: {
      scan: { title: 'Scan reports', detail: 'No typing. You check every value.' },
      cycles: { title: 'Unlimited cycles', detail: 'Keep and compare every cycle.' },
      cardStyles: { title: 'Every card style', detail: 'All the milestone designs.' },
    },
    free: {
      title: 'Always free',
      reminders: 'Reminders, doses and stage guidance',
      charts: 'Charts, mood journal and export',
      records: 'Reading everything you have saved',
    },
    subscribe: 'Subscribe for {{price}} a month',
    loadingPrice: 'Getting the price…',
    renewalSummary: 'Renews monthly until you cancel.',
    renewalTerms: {
      app_store:
        'Payment is taken from your Apple Account. VIP renews each month unless you cancel at least 24\u00a0hours before the month ends, in Settings, under Subscriptions.',
      play_store:
        'Payment is taken through Google Play. VIP renews each month unless you cancel before the month ends, in Google Play, under Payments and subscriptions.',
    },
    restore: 'Restore purchases',
    restoring: 'Restoring…',
    manage: 'Manage subscription',
    manageFailed: 'The store didn’t open. You’ll find VIP in its list of subscriptions.',
    unlocked: 'VIP is on. Thank you.',
    signIn: {
      title: 'Sign in to scan reports',
      message: 'And to take VIP to another phone.',
    },
    notices: {
      pending: {
        title: 'Waiting for your payment',
        message: 'VIP starts as soon as the store confirms it. You can leave this screen.',
      },
      cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
      purchaseFailed: {
        title: 'The purchase didn’t go through',
        message: 'Try again. If you were charged, use Restore purchases.',
      },
      restoreFailed: {
        title: 'We couldn’t check your purchases',
        message: 'Check your connection and try again.',
      },
      nothingToRestore: {
        title: 'No active subscription found',
        message: 'Check that this phone uses the store account that bought VIP.',
      },
      storeUnavailable: {
        title: 'The store isn’t available',
        message: 'Check your connection, and that you’re signed in to your app store.',
      },
    },
  },
  legal,
};
