import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Column} from '@app/components/primitives/layout';
import {Sheet, type SheetProps} from '@app/components/primitives/sheet';

export interface ConfirmSheetProps extends Omit<SheetProps, 'isTall'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  requiresConnection?: boolean;
}

export function ConfirmSheet({
  isVisible,
  onClose,
  title,
  message,
  children,
  ...props
}: PropsWithChildren<ConfirmSheetProps>) {
  const {t} = useTranslation();
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <Column gap="xs">
        <AppButton
          label={props.confirmLabel}
          variant={props.isDestructive ? 'danger' : 'primary'}
          onPress={props.onConfirm}
          isLoading={props.isLoading}
          requiresConnection={props.requiresConnection}
        />
        <AppButton label={props.cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
