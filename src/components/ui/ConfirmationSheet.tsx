import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme';

import { Button, ButtonRow } from './Button';
import { IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useActionAfterHide } from './useActionAfterHide';

interface SheetHeadingProps {
  icon: IconName;
  tone?: Tone;
  /** A small line above the title, such as a step count. */
  overline?: string;
  title: string;
  message?: string;
}

export function SheetHeading({ icon, tone, overline, title, message }: SheetHeadingProps) {
  return (
    <Column gap="sm" style={styles.heading}>
      <IconTile name={icon} tone={tone} size={64} />
      {overline !== undefined && (
        <Text variant="caption" tone="neutral">
          {overline}
        </Text>
      )}
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="neutral" isCentered>
          {message}
        </Text>
      )}
    </Column>
  );
}

interface ConfirmationSheetProps extends SheetHeadingProps {
  isVisible: boolean;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs once, after the sheet has left, so it may navigate or open another sheet. */
  onConfirm(): void;
  /** Must hide the sheet. Called for both answers. */
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmationSheet(props: ConfirmationSheetProps) {
  const { isVisible, isDestructive, onClose, onConfirm } = props;
  const { t } = useTranslation();
  const { closeThenRun, runPendingAction } = useActionAfterHide(onClose);
  return (
    <Sheet
      isVisible={isVisible}
      title={props.title}
      isTitleHidden
      onClose={onClose}
      onHidden={runPendingAction}
      footer={
        <ButtonRow>
          <Button
            variant="neutral"
            label={props.cancelLabel ?? t('common.cancel')}
            onPress={onClose}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={props.confirmLabel}
            onPress={() => closeThenRun(onConfirm)}
          />
        </ButtonRow>
      }
    >
      <SheetHeading tone={isDestructive ? 'danger' : 'brand'} {...props} />
      {props.children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center' } });
