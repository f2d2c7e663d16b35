export const scan = {
  title: 'Scan report',
  enterByHand: 'Enter values by hand',
  vip: {
    title: 'Scanning is part of VIP',
    message:
      'Photograph a lab report and have its values read for you. Typing them in is always free.',
    action: 'See VIP',
  },
  signIn: {
    title: 'Sign in to scan',
    message:
      'Our server needs to know that you have VIP before it reads a photo. Your results stay on this phone.',
    action: 'Sign in',
  },
  consent: {
    title: 'Before your first scan',
    message: 'To read a report, Tendril has to send its photo off this phone.',
    points: {
      sent: { title: 'Read, then forgotten', detail: 'Our own server reads it and keeps nothing.' },
      name: {
        title: 'It may show your name',
        detail: 'And your birth date. You can fold or cover that part first.',
      },
      revoke: { title: 'Your choice', detail: 'Turn this off at any time in Me, under Privacy.' },
    },
    agree: 'Agree and continue',
    rowTitle: 'Send report photos for reading',
    rowDetail: 'Only when you scan one. A photo may show your name; our server doesn’t keep it.',
  },
  source: {
    title: 'Add a photo of your report',
    message:
      'Lay the page flat in good light, with the results and the sample date in view. A screenshot works too.',
    camera: 'Take a photo',
    library: 'Choose from library',
    note: 'Reading is a new feature and can make mistakes. You’ll check every value before it’s saved.',
  },
  openSettings: 'Open Settings',
  reading: { title: 'Reading…', message: 'This usually takes a few seconds.' },
  problem: {
    offline: 'Reading needs a connection; enter values by hand.',
    unavailable: 'Your photo couldn’t be read just now. Try again, or enter values by hand.',
    rateLimited: 'That’s a lot of scans in one hour. Try again later, or enter values by hand.',
    denied: {
      title: 'Tendril can’t use the camera',
      message: 'Allow it in Settings, choose a photo from your library, or enter values by hand.',
    },
    cameraClosed: {
      title: 'No photo was taken',
      message: 'If the camera stayed dark, allow it for Tendril in Settings.',
    },
    noCamera: {
      title: 'No camera is available',
      message: 'Choose a photo from your library, or enter values by hand.',
    },
    failed: {
      title: 'That photo couldn’t be opened',
      message: 'Try another one, or enter values by hand.',
    },
    nothingFound: {
      title: 'No results found in that photo',
      message: 'Try a closer, sharper one that shows each test’s name and value.',
    },
    badPhoto: {
      title: 'That photo couldn’t be read',
      message: 'It may be damaged, too large, or not a JPEG or PNG. Try another one.',
    },
    interrupted: {
      title: 'Your photo hasn’t been read yet',
      message: 'We had to check your subscription first. The photo is still here.',
    },
  },
  photo: {
    label: 'Photo of your report',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    expand: 'Enlarge photo',
    collapse: 'Shrink photo',
  },
  review: {
    title: 'Review results',
    found_one: '{{count}} value found',
    found_other: '{{count}} values found',
    intro: 'Compare them with your report. Nothing is saved until you press Save.',
    flagged: 'Check this one',
    duplicate: 'Already saved',
    duplicates_one: '{{count}} of these is already saved',
    duplicates_other: '{{count}} of these are already saved',
    removeDuplicates_one: 'Remove it from this list',
    removeDuplicates_other: 'Remove them from this list',
    date: 'Date',
    dateOf: 'Date for {{name}}',
    noDate: 'Choose the date of the sample.',
    futureDate: 'That date is in the future. Choose the date of the sample.',
    remove: 'Remove {{name}}',
    removed: '{{name}} removed',
    add: 'Add a value',
    noRows: 'No values left. Add one, or close this page.',
    save_zero: 'Save',
    save_one: 'Save {{count}} result',
    save_other: 'Save {{count}} results',
  },
};
