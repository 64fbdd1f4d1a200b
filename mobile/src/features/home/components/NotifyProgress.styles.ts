import {createStylesHook} from '@app/theme/createStylesHook';
import {radius} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  bar: {flexDirection: 'row', gap: 2, height: 8, borderRadius: radius.pill, overflow: 'hidden'},
}));
