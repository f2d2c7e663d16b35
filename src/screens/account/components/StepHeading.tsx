import { StyleSheet } from 'react-native';

import { Column, IconTile, Text, type IconName } from '@/components/ui';
import { SPACING } from '@/theme';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

export function StepHeading({ icon, title, message }: StepHeadingProps) {
  return (
    <Column gap="sm" style={styles.heading}>
      <IconTile name={icon} size={52} />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="neutral">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: SPACING.xs } });
