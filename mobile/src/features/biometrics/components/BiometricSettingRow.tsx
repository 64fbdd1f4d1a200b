import {useTranslation} from 'react-i18next';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ToggleRow} from '@app/components/primitives/list-row';
import {BIOMETRIC_ICONS} from '../biometricIcons';
import {useBiometricLock, useBiometricSettingMutation} from '../hooks/useBiometricLock';

/** Renders nothing on a device without biometrics. */
export function BiometricSettingRow() {
  const {t} = useTranslation();
  const {kind, settings} = useBiometricLock();
  const {mutate: setEnabled, isPending, variables: requestedValue} = useBiometricSettingMutation();
  if (!kind) return null;

  return (
    <ToggleRow
      leading={<IconTile icon={BIOMETRIC_ICONS[kind]} tone="success" />}
      title={t('biometrics.setting')}
      subtitle={t(`biometrics.settingHint.${kind}`)}
      value={isPending ? requestedValue : settings.isEnabled === true}
      disabled={isPending}
      onChange={setEnabled}
    />
  );
}
