import {createStylesHook} from '@app/theme/createStylesHook';
import {radius} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  circle: {borderRadius: radius.pill, backgroundColor: colors.muted, alignItems: 'center', justifyContent: 'center'},
  prominent: {backgroundColor: colors.navy, borderWidth: 2, borderColor: colors.accent},
}));
