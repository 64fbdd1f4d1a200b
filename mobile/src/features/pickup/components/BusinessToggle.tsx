import type {Recipient} from '@postnook/domain/recipients/recipient';
import Building from 'lucide-react-native/icons/building';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ToggleRow} from '@app/components/primitives/list-row';
import {getErrorMessage} from '@app/i18n/getErrorMessage';
import type {PickupSelection} from '../hooks/usePickupSelection';

export function BusinessToggle({recipient, selection}: {recipient: Recipient; selection: PickupSelection}) {
  const {t} = useTranslation();
  const {colleagueItems} = selection;
  const {error, retry} = selection.colleagueItemsQuery;

  function getSubtitle(): string {
    if (colleagueItems) return t('pickup.business.otherCount', {count: colleagueItems.length});
    return error ? getErrorMessage(error) : t('pickup.business.loading');
  }

  return (
    <ListCard>
      <ToggleRow
        leading={<IconTile icon={Building} tone="accent" />}
        title={t('pickup.business.toggle', {business: recipient.businessName ?? ''})}
        subtitle={getSubtitle()}
        value={selection.isBusinessPickup}
        onChange={isBusinessPickup => selection.dispatch({type: 'choose_business', isBusinessPickup})}
      />
      {error && (
        <AppButton label={t('common.retry')} variant="link" size="compact" requiresConnection onPress={retry} />
      )}
    </ListCard>
  );
}
