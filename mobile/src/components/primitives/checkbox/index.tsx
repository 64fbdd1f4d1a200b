import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {useTheme} from '@app/theme/ThemeContext';
import {useStyles} from './styles';

/** Only the mark. Put it inside a `Touchable` with `role="checkbox"` and `aria-checked`, so the whole row is the target. */
export function CheckboxMark({isChecked}: {isChecked: boolean}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Check size={16} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
}
