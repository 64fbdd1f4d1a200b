import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {useMembership} from '@app/hooks/contexts';

/** Lets an admin add someone who is not on the roster. With `hasStaffHint`, it tells other staff whom to ask. */
export function AddRecipientOffer({hasStaffHint, onAdd}: {hasStaffHint: boolean; onAdd: () => void}) {
  const {t} = useTranslation();
  const {isAdmin} = useMembership();
  if (!isAdmin) return hasStaffHint && <AppText color="textSecondary">{t('common.recipientSearch.askAdmin')}</AppText>;
  return <AppButton label={t('common.recipientSearch.add')} icon={UserPlus} variant="secondary" onPress={onAdd} />;
}
