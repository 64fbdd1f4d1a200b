import {useState, type PropsWithChildren} from 'react';
import {useSession} from '@app/hooks/useSession';
import {SetPasswordScreen} from '../screens/SetPasswordScreen';

/** After a sign-in with an e-mailed code, offers to set a password before it shows `children`. */
export function PasswordGate({children}: PropsWithChildren) {
  const {session} = useSession();
  const [isOffering, setIsOffering] = useState(session?.origin === 'code');
  return isOffering ? <SetPasswordScreen onDone={() => setIsOffering(false)} /> : children;
}
