const STEADY_INJECTIONS = 'Inject at the same time each day, changing the spot';
const MONITORING = 'Expect scans and blood tests about every two days';
const GENTLE_EXERCISE = 'Keep exercise gentle';
const KEEP_SUPPORT = 'Keep taking every support medication';
const MISSED_DOSE = 'You miss a dose or take the wrong amount. Never double up.';
const HEAVY_BLEEDING = 'You bleed heavily, or have pain that is getting worse.';
const SUPPORT_EFFECTS =
  'Cramps, spotting and nausea can come from the medications, whatever the result';

const stimulation = {
  summary:
    'Daily injections help several follicles grow together. Your clinic may adjust the dose after each scan.',
  do: [
    STEADY_INJECTIONS,
    'Carry on with your down-regulation medication as prescribed',
    MONITORING,
    GENTLE_EXERCISE,
  ],
  watch: ['Mild bloating, bruising, tender breasts and tiredness are common'],
  call: [
    MISSED_DOSE,
    'An injection site turns red, warm or painful.',
    'A medication is running out.',
  ],
};

const trigger = {
  summary:
    'One precisely timed injection readies the eggs. Retrieval follows about 36\u00a0hours later.',
  do: [
    'Ask your clinic for the exact time, and set it here',
    'Have the medication ready, and set a second alarm',
    'Ask which of your other medications stop',
  ],
  watch: ['Feeling full or bloated is common by now'],
  call: ['At once, at any hour, if the shot was early, late, spilled or missed.'],
};

const retrieval = {
  summary: 'The eggs are collected in a short procedure, usually under sedation.',
  do: [
    'Stop eating and drinking when your clinic says',
    'Arrange a lift home, and take the day off',
    'Ask which painkillers to use, and whether to start progesterone',
  ],
  watch: ['Cramps and light spotting are common for a few days'],
  call: ['You bleed as much as in a period.', 'Painkillers don’t ease the pain.'],
};

const transfer = {
  summary: 'An embryo is placed in the womb through a fine tube. It usually takes a few minutes.',
  do: [
    'Confirm the day: it depends on how the embryos grow',
    KEEP_SUPPORT,
    'Ask whether to come with a full bladder',
  ],
  watch: ['Mild cramps or a little discharge can follow'],
  call: [MISSED_DOSE, HEAVY_BLEEDING],
};

const luteal = {
  summary: 'The days until your test can feel the longest. Everyday activity is fine.',
  do: [
    KEEP_SUPPORT,
    'Change or stop nothing without your clinic',
    'Plan something kind for yourself',
  ],
  watch: [SUPPORT_EFFECTS, 'An hCG trigger shot can make a home test positive for up to two weeks'],
  call: [MISSED_DOSE, HEAVY_BLEEDING],
};

export const guidance = {
  headings: { do: 'What to do', watch: 'What to watch', call: 'When to call your clinic' },
  footer: 'General information, not medical advice. Always follow your clinic’s instructions.',
  stages: {
    baseline: {
      summary: 'A scan and a blood test check that your ovaries are resting and ready to begin.',
      do: [
        'Tell your clinic when your period starts',
        'Check your medications against the prescription, and how to store them',
        'Save your clinic’s out-of-hours number',
      ],
      watch: ['Your start can move by a few days, depending on the scan'],
      call: [
        'Your period starts, or is later than expected.',
        'A medication is missing or looks wrong.',
      ],
    },
    naturalBaseline: {
      summary: 'Your body grows one follicle by itself, and your clinic follows it with scans.',
      do: [
        'Tell your clinic when your period starts',
        'Add your scans here as they are booked',
        'Keep the days around ovulation flexible',
      ],
      watch: ['Scans come closer together as ovulation nears'],
      call: [
        'Your period starts.',
        'An ovulation test turns positive, if you were asked to use them.',
      ],
    },
    lining: {
      summary:
        'The lining of your womb is prepared for the embryo, with oestrogen or by your own cycle.',
      do: [
        'Take any oestrogen at steady times',
        'Add your lining scan here once it is booked',
        'Start progesterone exactly when told: the transfer is timed from it',
      ],
      watch: ['Oestrogen can bring headaches, bloating or tender breasts'],
      call: [
        MISSED_DOSE,
        'You start progesterone early or late.',
        'You bleed after your period has ended.',
      ],
    },
    downregulation: {
      summary:
        'A daily injection or nasal spray quietens your own cycle, so that your clinic can time the next stage.',
      do: [
        'Take it at the same time each day',
        'Expect a scan after about two weeks, before stimulation',
        'Keep going until your clinic says otherwise',
      ],
      watch: [
        'Hot flushes, headaches and mood changes are common',
        'This stage sometimes needs an extra week',
      ],
      call: [
        MISSED_DOSE,
        'Your period doesn’t come when expected.',
        'You think you could be pregnant.',
      ],
    },
    shortStimulation: {
      ...stimulation,
      do: [
        STEADY_INJECTIONS,
        'Take your agonist (flare) medication alongside, as prescribed',
        MONITORING,
        GENTLE_EXERCISE,
      ],
    },
    stimulation,
    antagonistStimulation: {
      ...stimulation,
      do: [
        STEADY_INJECTIONS,
        'Add the antagonist when told, often on day 5 or 6',
        MONITORING,
        GENTLE_EXERCISE,
      ],
      call: [...stimulation.call, 'Your antagonist injection is late.'],
    },
    mildStimulation: {
      ...stimulation,
      summary:
        'Tablets, lower-dose injections or both encourage a small number of follicles to grow.',
      do: [
        'Take each medication at the same time each day',
        'You may need only one or two of the suggested scans',
        GENTLE_EXERCISE,
      ],
    },
    trigger,
    naturalTrigger: {
      ...trigger,
      summary:
        'A precisely timed injection readies the egg. Some clinics go by your own hormone surge instead.',
      watch: ['The date can change at short notice'],
    },
    retrieval,
    naturalRetrieval: {
      ...retrieval,
      summary: 'The egg is collected in a short procedure, with sedation or a local anaesthetic.',
    },
    transfer,
    frozenTransfer: {
      ...transfer,
      summary:
        'Your embryo is thawed and placed in the womb through a fine tube. It usually takes a few minutes.',
      do: [
        KEEP_SUPPORT,
        'Ask how to time that morning’s progesterone',
        'Ask whether to come with a full bladder',
      ],
    },
    luteal,
    frozenLuteal: {
      ...luteal,
      watch: [SUPPORT_EFFECTS, 'An early home test can mislead either way'],
    },
    pregnancy_test: {
      summary:
        'A test for the hormone hCG shows whether a pregnancy has begun. It is often repeated two days later.',
      do: [
        'Test on the day your clinic gave you, even if you have bled',
        'Keep taking your medications until you are told to stop',
        'Think about who you would like with you for the result',
      ],
      watch: ['One number says little. Your clinic looks at how it changes'],
      call: ['You have a home test result, whichever it is.', HEAVY_BLEEDING],
    },
  },
  redFlags: {
    callHeading: 'Call your clinic if',
    call: 'Call your clinic now',
    emergency: 'Get emergency care',
    advice:
      'If something feels wrong, call. In an emergency, ring your local emergency number first.',
    ohss: {
      title: 'Overstimulated ovaries (OHSS)',
      call: 'Growing swelling or pain in your belly, vomiting, or quick weight gain.',
      emergency:
        'Breathlessness, chest pain, extreme thirst, very little or dark urine, or a hot, swollen leg.',
    },
    torsion: {
      title: 'A twisted ovary (rare)',
      call: 'New or worsening pain on one side.',
      emergency:
        'Sudden, severe pain low in your belly, often with vomiting. Don’t wait for a call back.',
    },
    infection: {
      title: 'Infection or bleeding',
      call: 'A fever above 38 °C (100.4 °F), chills, pelvic pain, bad-smelling discharge or blood in your urine.',
      emergency: 'Fainting, or bleeding that soaks a pad in an hour.',
    },
    ectopic: {
      title: 'Ectopic pregnancy, even without a positive test',
      call: 'Low pain on one side, bleeding or brown watery discharge, or pain when you use the toilet.',
      emergency:
        'Sudden, intense pain, pain at the tip of your shoulder, heavy bleeding, or feeling faint.',
    },
  },
};
