import { StyleSheet, type TextStyle } from 'react-native';

import { BLOCK_COLUMN_COUNT } from '@/domain/insight/flowSheet';
import { LIGHT_COLORS, LIGHT_TONES } from '@/theme/colors';

/** Every page measurement is on this grid, and is multiplied by the page's scale. */
export const PAGE_WIDTH = 820;

const PAGE_PADDING = 20;
const COLUMN_WIDTH = 44;
const LABEL_WIDTH = PAGE_WIDTH - 2 * PAGE_PADDING - BLOCK_COLUMN_COUNT * COLUMN_WIDTH;

/** The page is light in both themes, since it is printed and read on other screens. */
export function createPageStyles(scale: number) {
  const createFont = (size: number, fontWeight: TextStyle['fontWeight'], color: string) => ({
    fontSize: size * scale,
    lineHeight: size * 1.3 * scale,
    fontWeight,
    color,
  });
  const { text, secondaryText, brand, border, card } = LIGHT_COLORS;
  const lineWidth = 0.8 * scale;
  return StyleSheet.create({
    page: { gap: 14 * scale, padding: PAGE_PADDING * scale, backgroundColor: card },
    header: { flexDirection: 'row', alignItems: 'center' },
    flexible: { flex: 1 },
    title: createFont(24, '800', text),
    subtitle: createFont(14, '400', secondaryText),
    heading: { ...createFont(12, '700', brand), marginBottom: 2 * scale },
    factColumns: { flexDirection: 'row', gap: 20 * scale },
    fact: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      gap: 10 * scale,
      paddingVertical: 3 * scale,
      borderTopWidth: lineWidth,
      borderColor: border,
    },
    factLabel: { ...createFont(11, '400', secondaryText), flexGrow: 1, flexBasis: 70 * scale },
    factValue: { ...createFont(11, '600', text), flexShrink: 1, textAlign: 'right' },
    table: {
      alignSelf: 'flex-start',
      maxWidth: '100%',
      borderWidth: lineWidth,
      borderColor: LIGHT_COLORS.controlBorder,
    },
    row: { flexDirection: 'row', borderTopWidth: lineWidth, borderColor: border },
    dayRow: { borderTopWidth: 0, backgroundColor: LIGHT_TONES.brand.background },
    hormoneRow: { backgroundColor: LIGHT_COLORS.page },
    groupStart: { borderColor: LIGHT_COLORS.controlBorder },
    labelCell: {
      width: LABEL_WIDTH * scale,
      paddingHorizontal: 5 * scale,
      paddingVertical: 3 * scale,
    },
    label: createFont(10.5, '600', text),
    unit: createFont(9, '400', secondaryText),
    cell: {
      width: COLUMN_WIDTH * scale,
      flexShrink: 1,
      paddingVertical: 3 * scale,
      borderLeftWidth: lineWidth,
      borderColor: border,
    },
    value: { ...createFont(11, '500', text), textAlign: 'center' },
    longValue: { ...createFont(8.5, '500', text), lineHeight: 14.3 * scale, textAlign: 'center' },
    dayNumber: { fontWeight: '800' },
    footer: createFont(10, '400', secondaryText),
  });
}

export type PageStyles = ReturnType<typeof createPageStyles>;
