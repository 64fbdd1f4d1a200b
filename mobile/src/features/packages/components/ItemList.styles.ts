import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  heading: {paddingTop: space.xxs, paddingBottom: space.xs},
  row: {paddingBottom: 10},
}));
