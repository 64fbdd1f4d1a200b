import {DATA_VERSION} from '@postnook/domain/migrations/dataVersion';
import {useEffect, useState} from 'react';
import {useServices} from '@app/hooks/contexts';
import {watchDataVersion} from '@app/repositories/dataVersion';

/** Returns true once the server has reported data of a later version than this app reads. */
export function useIsUpdateRequired(): boolean {
  const {firebase, reportError} = useServices();
  const [requiredVersion, setRequiredVersion] = useState(DATA_VERSION);
  useEffect(
    () =>
      watchDataVersion(firebase.firestore)(
        version => setRequiredVersion(version?.requiredVersion ?? DATA_VERSION),
        reportError,
      ),
    [firebase, reportError],
  );
  return requiredVersion > DATA_VERSION;
}
