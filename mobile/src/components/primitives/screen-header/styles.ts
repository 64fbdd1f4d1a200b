import {createStylesHook} from '@app/theme/createStylesHook';
import {MIN_TOUCH_SIZE, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  bar: {flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: space.xs},
  side: {flexDirection: 'row', flexGrow: 1, flexShrink: 0, flexBasis: MIN_TOUCH_SIZE * 1.25},
  titles: {flexShrink: 1, alignItems: 'center', paddingVertical: space.xxs},
  right: {justifyContent: 'flex-end'},
}));
