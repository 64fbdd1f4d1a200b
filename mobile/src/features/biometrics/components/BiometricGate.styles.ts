import {createStylesHook} from '@app/theme/createStylesHook';

export const useStyles = createStylesHook(({colors}) => ({
  fill: {flex: 1},
  hidden: {opacity: 0, pointerEvents: 'none'},
  cover: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page},
}));
