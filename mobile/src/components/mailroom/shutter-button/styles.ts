import {createStylesHook} from '@app/theme/createStylesHook';
import {radius} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  ring: {
    width: 76,
    height: 76,
    alignSelf: 'center',
    padding: 4,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.onDark,
  },
  disc: {flex: 1, borderRadius: radius.pill, backgroundColor: colors.onDark},
  disabled: {opacity: 0.4},
}));
