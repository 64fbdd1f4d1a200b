import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  frame: {
    width: 72,
    height: 56,
    padding: space.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  logo: {width: '100%', height: '100%'},
  chooseButton: {flexGrow: 1},
}));
