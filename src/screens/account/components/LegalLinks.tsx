import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { SPACING } from '@/theme';

const DOCUMENTS = ['terms', 'privacy'] as const;

interface TextLinkProps {
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

export function TextLink({ label, onPress, isDisabled }: TextLinkProps) {
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.link}>
      <Text variant="captionStrong" tone="brand" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

/** Links to the terms and the privacy policy, after any other links in `children`. */
export function LegalLinks({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {children}
      {DOCUMENTS.map((document) => (
        <TextLink
          key={document}
          label={t(`account.legal.${document}.link`)}
          onPress={() => navigation.navigate('Legal', { document })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginBottom: -SPACING.sm,
  },
  link: { justifyContent: 'center', paddingHorizontal: SPACING.md },
});
