import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';

interface JoinHouseholdOfferProps {
  name: string;
  /** The recipient who has the e-mail address. */
  owner: Recipient;
  isLoading: boolean;
  onJoin: () => void;
}

export function JoinHouseholdOffer({name, owner, isLoading, onJoin}: JoinHouseholdOfferProps) {
  const {t} = useTranslation();
  return (
    <Card>
      <AppText variant="label">{t('people.form.joinHint', {name, ownerName: getDisplayName(owner)})}</AppText>
      <AppButton
        label={t('people.form.joinHousehold')}
        icon={Users}
        variant="secondary"
        size="compact"
        requiresConnection
        isLoading={isLoading}
        onPress={onJoin}
      />
    </Card>
  );
}
