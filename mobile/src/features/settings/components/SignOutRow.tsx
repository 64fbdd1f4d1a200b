import LogOut from 'lucide-react-native/icons/log-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {SignOutSheet} from '@app/features/auth/components/SignOutSheet';

export function SignOutRow() {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        title={t('common.signOut')}
        titleColor="error"
        leading={<IconTile icon={LogOut} tone="danger" />}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <SignOutSheet isVisible={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
