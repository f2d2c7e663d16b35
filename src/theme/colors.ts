/** A hue for status and icons: `foreground` is readable on `background`, on cards and on the page. */
export type Tone = 'brand' | 'neutral' | 'warning' | 'danger' | 'info' | 'accent' | 'gold';

export type ToneColors = Record<Tone, { foreground: string; background: string }>;

export const LIGHT_COLORS = {
  page: '#FAF7F3',
  card: '#FFFFFF',
  inset: '#F1EDE7',
  border: '#EAE5E0',
  controlBorder: '#8A848F',
  text: '#241F2B',
  secondaryText: '#5C5661',
  brand: '#0E5F72',
  brandBorder: '#ACD9DE',
  onBrand: '#FFFFFF',
  danger: '#B82323',
  onDanger: '#FFFFFF',
  backdrop: '#000000',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  page: '#0F1113',
  card: '#181A1D',
  inset: '#24272C',
  border: '#2E3238',
  controlBorder: '#7C828A',
  text: '#E6E8EA',
  secondaryText: '#A8ADB3',
  brand: '#89C6CD',
  brandBorder: '#1B5967',
  onBrand: '#07303A',
  danger: '#EE8B8B',
  onDanger: '#2B0B0B',
  backdrop: '#000000',
};

export const LIGHT_TONES: ToneColors = {
  brand: { foreground: LIGHT_COLORS.brand, background: '#D4EBEE' },
  neutral: { foreground: LIGHT_COLORS.secondaryText, background: LIGHT_COLORS.inset },
  warning: { foreground: '#9E4419', background: '#FBF0E1' },
  danger: { foreground: LIGHT_COLORS.danger, background: '#FBE9E9' },
  info: { foreground: '#35619C', background: '#E8F0FA' },
  accent: { foreground: '#6F45A8', background: '#EFE8F9' },
  gold: { foreground: '#7F5A25', background: '#F8F1E2' },
};

export const DARK_TONES: ToneColors = {
  brand: { foreground: DARK_COLORS.brand, background: '#0A3540' },
  neutral: { foreground: DARK_COLORS.secondaryText, background: DARK_COLORS.inset },
  warning: { foreground: '#E8A23D', background: '#332A18' },
  danger: { foreground: DARK_COLORS.danger, background: '#3A2222' },
  info: { foreground: '#8FB4E2', background: '#1F2A3A' },
  accent: { foreground: '#BF9EE8', background: '#2B2239' },
  gold: { foreground: '#D9B25C', background: '#332A18' },
};

/** The same in both themes. `foreground` is readable on every stop. */
export const GRADIENTS = {
  brand: { stops: ['#0A4553', '#15748A'], foreground: '#FFFFFF' },
  trigger: { stops: ['#4E3183', '#7550B0'], foreground: '#FFFFFF' },
  gold: { stops: ['#F6E2B0', '#E3B75C'], foreground: '#33230A' },
} as const;
