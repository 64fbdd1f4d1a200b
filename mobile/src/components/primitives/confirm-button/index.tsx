import type {LucideIcon} from 'lucide-react-native';
import {useState} from 'react';
import {AppButton} from '@app/components/primitives/app-button';
import {ConfirmSheet, type ConfirmSheetProps} from '@app/components/primitives/confirm-sheet';

interface ConfirmButtonProps extends Pick<ConfirmSheetProps, 'title' | 'message' | 'confirmLabel' | 'isLoading'> {
  label: string;
  icon: LucideIcon;
  /** The sheet stays open until `closeSheet` is called. */
  onConfirm: (closeSheet: () => void) => void;
}

/** A button for a destructive request to the server, with the sheet that confirms it. */
export function ConfirmButton({label, icon, onConfirm, ...sheetProps}: ConfirmButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  return (
    <>
      <AppButton
        label={label}
        icon={icon}
        variant="dangerLink"
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        {...sheetProps}
        isVisible={isConfirming}
        onClose={closeSheet}
        isDestructive
        requiresConnection
        onConfirm={() => onConfirm(closeSheet)}
      />
    </>
  );
}
