import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { ImagePreview } from '@/components/sharing/ImagePreview';
import { Button, Footnote, FormTextField, StackScreen } from '@/components/ui';
import {
  DEFAULT_CARD_STYLE,
  findIdentifier,
  isCardStyleLocked,
  normalizeCardMessage,
} from '@/domain/milestone/card';
import {
  MAX_CARD_MESSAGE_LENGTH,
  type CardStyle,
  type Milestone,
  type MilestoneCard,
} from '@/domain/milestone/types';
import type { Profile } from '@/domain/profile/types';
import { useEntitlement } from '@/hooks/queries/useEntitlement';
import { useSaveMilestoneCard } from '@/hooks/queries/useMilestoneCard';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useImageSharing } from '@/hooks/useImageSharing';
import { showToast } from '@/store/toastStore';

import { CARD_WIDTH } from './cardDesigns';
import { CardImage } from './CardImage';
import { StylePicker } from './StylePicker';

const IMAGE_WIDTH_PX = 1080;
const IMAGE_FILE_NAME = 'tendril-card.png';

function createFormSchema(t: TFunction, profile: Profile) {
  return z.object({
    message: z
      .string()
      .overwrite(normalizeCardMessage)
      .max(MAX_CARD_MESSAGE_LENGTH, {
        error: ({ input }) =>
          t('mood.card.errors.tooLong', {
            max: MAX_CARD_MESSAGE_LENGTH,
            length: [...String(input)].length,
          }),
      })
      .superRefine((message, context) => {
        const identifier = findIdentifier(message, profile);
        if (identifier) {
          context.addIssue(t(`mood.card.errors.${identifier}`));
        }
      }),
  });
}

/** A locked choice is remembered, so that it applies as soon as the paywall unlocks it. */
function useCardStyle(storedStyle: CardStyle = DEFAULT_CARD_STYLE) {
  const navigation = useNavigation();
  const { isVip } = useEntitlement();
  const [requestedStyles, setRequestedStyles] = useState([storedStyle]);
  return {
    cardStyle:
      requestedStyles.find((style) => !isCardStyleLocked(style, isVip)) ?? DEFAULT_CARD_STYLE,
    requestStyle(style: CardStyle): void {
      setRequestedStyles([...new Set([style, ...requestedStyles])]);
      if (isCardStyleLocked(style, isVip)) {
        navigation.navigate('Paywall', { feature: 'cardStyles' });
      }
    },
  };
}

interface CardEditorProps {
  cycleId: string;
  milestone: Milestone;
  card: MilestoneCard | null;
  profile: Profile;
}

export function CardEditor({ cycleId, milestone, card, profile }: CardEditorProps) {
  const { t } = useTranslation();
  const saveCard = useSaveMilestoneCard();
  const { imageRef, shareImage, isSharing } = useImageSharing(IMAGE_FILE_NAME);
  const { cardStyle, requestStyle } = useCardStyle(card?.cardStyle);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createFormSchema(t, profile)),
    defaultValues: { message: card?.message ?? '' },
  });
  const message = normalizeCardMessage(useWatch({ control, name: 'message' }));
  const { discardSheet } = useDiscardGuard(message !== (card?.message ?? ''));
  // The message cannot change between its check and the capture.
  const isBusy = saveCard.isPending || isSharing;

  const submitForm = handleSubmit(
    (values) => {
      Keyboard.dismiss();
      saveCard.mutate(
        { cycleId, kind: milestone.kind, cardStyle, message: values.message || null },
        { onSuccess: shareImage },
      );
    },
    // The error under the field can lie behind the footer on a small phone.
    (errors) => showToast({ message: errors.message?.message ?? '', isError: true }),
  );

  return (
    <StackScreen
      title={t('mood.card.title')}
      footer={
        <Button
          icon="share-variant-outline"
          label={t('mood.card.share')}
          isBusy={isBusy}
          onPress={submitForm}
        />
      }
    >
      <ImagePreview imageRef={imageRef} designWidth={CARD_WIDTH} imageWidthPx={IMAGE_WIDTH_PX}>
        {(scale) => (
          <CardImage
            milestone={milestone}
            message={[...message].slice(0, MAX_CARD_MESSAGE_LENGTH).join('')}
            cardStyle={cardStyle}
            scale={scale}
          />
        )}
      </ImagePreview>
      <StylePicker value={cardStyle} onChange={requestStyle} />
      <FormTextField
        control={control}
        name="message"
        label={t('mood.card.message')}
        placeholder={t('mood.card.messagePlaceholder')}
        returnKeyType="done"
        readOnly={isBusy}
        isOptional
      />
      <Footnote icon="shield-check-outline" text={t('mood.card.privacy')} />
      {discardSheet}
    </StackScreen>
  );
}
