import {useState, type PropsWithChildren} from 'react';
import {useSession} from '@app/hooks/useSession';
import {useBiometricLock} from '../hooks/useBiometricLock';
import {BiometricOfferScreen} from '../screens/BiometricOfferScreen';

/** After a user's first sign-in on this device, offers biometric unlock before it shows `children`. */
export function BiometricOfferGate({children}: PropsWithChildren) {
  const {session} = useSession();
  const {kind, settings} = useBiometricLock();
  // Kept apart from the stored choice, so that a failure to store it does not trap the user here.
  const [isDeclined, setIsDeclined] = useState(false);

  if (!kind || settings.isEnabled !== null || isDeclined || session?.origin === 'restored') return children;
  return <BiometricOfferScreen kind={kind} onDeclined={() => setIsDeclined(true)} />;
}
