import {useContext, useEffect, type PropsWithChildren} from 'react';
import {Modal} from 'react-native';
import {IsLockedContext} from '@app/hooks/contexts';

/** Covers the screen while it is mounted. It closes when the app locks, because its window is above the lock screen. */
export function FullScreenModal({onClose, children}: PropsWithChildren<{onClose: () => void}>) {
  const isLocked = useContext(IsLockedContext);
  useEffect(() => {
    if (isLocked) onClose();
  }, [isLocked, onClose]);

  return (
    <Modal onRequestClose={onClose} statusBarTranslucent navigationBarTranslucent>
      {children}
    </Modal>
  );
}
