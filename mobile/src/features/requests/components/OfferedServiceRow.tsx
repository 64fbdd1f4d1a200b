import {REQUEST_TYPE_LABELS, type RequestType} from '@postnook/domain/requests/actionRequest';
import {setServiceOfferedCallable} from '@postnook/domain/requests/callables';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ToggleRow} from '@app/components/primitives/list-row';
import {useMembership} from '@app/hooks/contexts';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {useIsOnline} from '@app/hooks/useConnection';
import {REQUEST_TYPE_APPEARANCE} from '../requestTypeAppearance';

/** Saves at once. It shows the new value while saving, and the stored one otherwise. */
export function OfferedServiceRow({type}: {type: RequestType}) {
  const {t} = useTranslation();
  const {offeredServices} = useMembership().organisation;
  const {mutate, isPending, variables} = useCallableMutation(setServiceOfferedCallable);
  return (
    <ToggleRow
      title={REQUEST_TYPE_LABELS[type]}
      subtitle={t(`requests.services.${type}`)}
      leading={<IconTile {...REQUEST_TYPE_APPEARANCE[type]} />}
      value={isPending ? variables.isOffered : offeredServices.includes(type)}
      disabled={!useIsOnline() || isPending}
      onChange={isOffered => mutate({type, isOffered})}
    />
  );
}
