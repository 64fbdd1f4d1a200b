import {useState, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {BrandLogo} from '@app/components/primitives/brand-logo';
import {IsLockedContext} from '@app/hooks/contexts';
import {BiometricLockContext, useBiometricLock, useCreateBiometricLock} from '../hooks/useBiometricLock';
import {LockScreen} from '../screens/LockScreen';
import {useStyles} from './BiometricGate.styles';

/** Hides `children` while the app is locked, and in the background while the lock is turned on. */
export function BiometricGate({children}: PropsWithChildren) {
  return (
    <BiometricLockContext value={useCreateBiometricLock()}>
      <LockedContent>{children}</LockedContent>
    </BiometricLockContext>
  );
}

function LockedContent({children}: PropsWithChildren) {
  const styles = useStyles();
  const {status, settings, backgroundedAt} = useBiometricLock();
  const isHidden = status !== 'unlocked' || (settings.isEnabled === true && backgroundedAt !== null);

  // `children` mount at the first unlock and then stay mounted, so that a later lock loses no unsaved work.
  const [hasUnlocked, setHasUnlocked] = useState(false);
  if (status === 'unlocked' && !hasUnlocked) setHasUnlocked(true);

  return (
    <View style={styles.fill}>
      <View aria-hidden={isHidden} style={[styles.fill, isHidden && styles.hidden]}>
        <IsLockedContext value={status === 'locked'}>{hasUnlocked && children}</IsLockedContext>
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          {status === 'locked' ? (
            <LockScreen />
          ) : (
            <View style={styles.cover}>
              <BrandLogo />
            </View>
          )}
        </View>
      )}
    </View>
  );
}
