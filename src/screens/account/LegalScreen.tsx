import { useTranslation } from 'react-i18next';

import { Column, StackScreen, Text } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { title, sections } = t(`account.legal.${route.params.document}`, { returnObjects: true });
  return (
    <StackScreen title={title}>
      <Column gap="xl">
        {sections.map(({ heading, body }) => (
          <Column key={heading} gap="xs">
            <Text role="heading" variant="subheading">
              {heading}
            </Text>
            <Text tone="neutral" selectable>
              {body}
            </Text>
          </Column>
        ))}
      </Column>
    </StackScreen>
  );
}
