import { StyleSheet } from 'react-native';

import { Column, Text } from '@/components/ui';
import { SPACING } from '@/theme';

/** The question that opens a step of onboarding or New Cycle. */
export function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <Column gap="sm" style={styles.heading}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text tone="neutral">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: SPACING.xs } });
