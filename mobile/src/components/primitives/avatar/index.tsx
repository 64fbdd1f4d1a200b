import {View} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {getInitials} from '@app/utils/format';
import {useStyles} from './styles';

interface AvatarProps {
  name: string;
  size?: number;
  /** Navy with a gold ring, for the person that a screen is about. */
  isProminent?: boolean;
}

export function Avatar({name, size = 40, isProminent = false}: AvatarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, isProminent && styles.prominent, {width: size, height: size}]}>
      <AppText
        variant={size >= 64 ? 'heading' : 'label'}
        weight="bold"
        color={isProminent ? 'onDark' : 'text'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
