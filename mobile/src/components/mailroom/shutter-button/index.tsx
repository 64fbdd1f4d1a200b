import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IsCameraReadyContext} from '@app/components/mailroom/camera-screen';
import {Touchable} from '@app/components/primitives/touchable';
import {useStyles} from './styles';

export function ShutterButton({onPress, disabled}: {onPress: () => void; disabled?: boolean}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const isDisabled = !useContext(IsCameraReadyContext) || disabled;
  return (
    <Touchable
      label={t('common.camera.shutter')}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.ring, isDisabled && styles.disabled]}
    >
      <View style={styles.disc} />
    </Touchable>
  );
}
