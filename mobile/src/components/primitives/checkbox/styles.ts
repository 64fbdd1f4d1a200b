import {createStylesHook} from '@app/theme/createStylesHook';

export const useStyles = createStylesHook(({colors}) => ({
  box: {
    width: 26,
    height: 26,
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: {backgroundColor: colors.primary, borderColor: colors.primary},
}));
