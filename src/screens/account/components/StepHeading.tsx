import { StyleSheet } from 'react-native';

import { Column, IconTile, Row, Text, type IconName } from '@/components/ui';
import { SPACING } from '@/theme';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

export function StepHeading({ icon, title, message }: StepHeadingProps) {
  return (
    <Column gap="sm" style={styles.heading}>
      <Row>
        <IconTile name={icon} size={44} />
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text tone="neutral">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: SPACING.xs }, title: { flex: 1 } });
