import { View } from 'react-native';

import type { FlowColumn } from '@/domain/insight/flowSheet';
import { useFormatter } from '@/hooks/useFormatter';

import type { PageStyles } from './pageStyles';
import { PageText } from './PageText';
import type { FlowRow } from './useFlowRows';

/** A longer line is set smaller, so that it fits the narrowest column. */
const MAX_REGULAR_LINE_LENGTH = 6;

interface FlowTableProps {
  columns: readonly FlowColumn[];
  rows: readonly FlowRow[];
  styles: PageStyles;
}

/** One block of days. A row with nothing on these days is left out. */
export function FlowTable({ columns, rows, styles }: FlowTableProps) {
  const { formatDate } = useFormatter();
  const filledRows = rows
    .map((row) => ({ ...row, cells: columns.map(row.listLines) }))
    .filter(({ cells }) => cells.some((lines) => lines.length > 0));
  const spokenDates = columns.map(({ start, end }) =>
    start === end ? formatDate(start) : `${formatDate(start)} – ${formatDate(end)}`,
  );

  function describeCells(cells: string[][]): string[] {
    return cells.flatMap((lines, index) =>
      lines.length > 0 ? [`${spokenDates[index]}: ${lines.join(', ')}`] : [],
    );
  }

  return (
    <View style={styles.table}>
      {filledRows.map(({ group, label, unit, cells }, rowIndex) => (
        <View
          key={rowIndex}
          accessible
          role="group"
          aria-label={[unit ? `${label}, ${unit}` : label, ...describeCells(cells)].join('. ')}
          style={[
            styles.row,
            group === 'day' && styles.dayRow,
            group === 'hormone' && styles.hormoneRow,
            group !== filledRows[rowIndex - 1]?.group && styles.groupStart,
          ]}
        >
          <View style={styles.labelCell}>
            <PageText style={styles.label}>
              {label}
              {unit ? <PageText style={styles.unit}>{` ${unit}`}</PageText> : null}
            </PageText>
          </View>
          {cells.map((lines, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {lines.map((line, lineIndex) => {
                const isDateLine = rowIndex === 0 && lineIndex > 0;
                const isLong = line.replace(/ /g, '').length > MAX_REGULAR_LINE_LENGTH;
                return (
                  <PageText
                    key={lineIndex}
                    style={[
                      isDateLine || isLong ? styles.longValue : styles.value,
                      rowIndex === 0 && !isDateLine && styles.dayNumber,
                    ]}
                  >
                    {line}
                  </PageText>
                );
              })}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
