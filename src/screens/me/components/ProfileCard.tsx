import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Column, IconTile, Row, Text, Touchable } from '@/components/ui';
import type { Profile } from '@/domain/profile/types';
import { createStyles, RADII } from '@/theme';

export function ProfileCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { nickname, birthYear, clinic } = profile;
  // Iterating takes a whole code point, so a surrogate pair is not split.
  const [initial] = Array.from(nickname.toUpperCase());
  const details = [t('me.profile.born', { year: birthYear }), clinic].filter(Boolean).join(' · ');
  return (
    <Touchable
      aria-label={`${t('me.profile.title')}: ${nickname}, ${details}`}
      onPress={() => navigation.navigate('EditProfile')}
    >
      <Card>
        <Row>
          <View style={styles.avatar}>
            <Text variant="title" tone="brand">
              {initial}
            </Text>
          </View>
          <Column isFlexible>
            <Text variant="heading" numberOfLines={1}>
              {nickname}
            </Text>
            <Text variant="caption" tone="neutral" numberOfLines={2}>
              {details}
            </Text>
          </Column>
          <IconTile name="pencil-outline" tone="neutral" />
        </Row>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(({ tones }) => ({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: tones.brand.background,
  },
}));
