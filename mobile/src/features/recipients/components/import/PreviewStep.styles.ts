import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  list: {paddingHorizontal: space.page, paddingVertical: space.md},
  header: {paddingBottom: space.sm},
}));
