import { Platform, type TextStyle } from 'react-native';

import type { CardStyle } from '@/domain/milestone/types';

/** Every card measurement is on this grid, and is multiplied by the card's scale. */
export const CARD_WIDTH = 360;
export const CARD_HEIGHT = 450;

interface CardDesign {
  gradient: readonly string[];
  /** Readable on every stop of `gradient`. */
  textColor: string;
  artColor: string;
  /** The part of the card that the artwork leaves free for text. */
  textBox: { top: number; height: number; inset: number };
  justifyContent: 'flex-start' | 'center' | 'flex-end';
  textAlign: 'left' | 'center';
  titleSize: number;
  titleFont: Pick<TextStyle, 'fontFamily' | 'fontWeight' | 'fontStyle'>;
}

const SERIF_FAMILY = Platform.select({ ios: 'Georgia', default: 'serif' });

/** The same in both themes, since a card is seen on other people's phones. */
export const CARD_DESIGNS: Record<CardStyle, CardDesign> = {
  lagoon: {
    gradient: ['#0A4553', '#15748A'],
    textColor: '#FFFFFF',
    artColor: '#FFFFFF',
    textBox: { top: 246, height: 184, inset: 28 },
    justifyContent: 'flex-start',
    textAlign: 'center',
    titleSize: 30,
    titleFont: { fontWeight: '800' },
  },
  dawn: {
    gradient: ['#FDEBD0', '#F8C3B8'],
    textColor: '#57251C',
    artColor: '#7D3524',
    textBox: { top: 20, height: 184, inset: 28 },
    justifyContent: 'center',
    textAlign: 'center',
    titleSize: 30,
    titleFont: { fontWeight: '700' },
  },
  wreath: {
    gradient: ['#3B2568', '#7550B0'],
    textColor: '#FFFFFF',
    artColor: '#E3D2FA',
    textBox: { top: 130, height: 206, inset: 76 },
    justifyContent: 'center',
    textAlign: 'center',
    titleSize: 28,
    titleFont: { fontFamily: SERIF_FAMILY, fontStyle: 'italic' },
  },
  meadow: {
    gradient: ['#F1F6E4', '#C9E2BC'],
    textColor: '#173F2A',
    artColor: '#256341',
    textBox: { top: 34, height: 216, inset: 32 },
    justifyContent: 'flex-start',
    textAlign: 'left',
    titleSize: 40,
    titleFont: { fontWeight: '800' },
  },
  night: {
    gradient: ['#0D1226', '#27447C'],
    textColor: '#FBF3DC',
    artColor: '#EBC875',
    textBox: { top: 230, height: 188, inset: 32 },
    justifyContent: 'flex-end',
    textAlign: 'left',
    titleSize: 32,
    titleFont: { fontWeight: '300' },
  },
  arch: {
    gradient: ['#FAF3E9', '#EEDDCA'],
    textColor: '#4F2618',
    artColor: '#A9543A',
    textBox: { top: 274, height: 154, inset: 34 },
    justifyContent: 'center',
    textAlign: 'center',
    titleSize: 29,
    titleFont: { fontFamily: SERIF_FAMILY },
  },
};
