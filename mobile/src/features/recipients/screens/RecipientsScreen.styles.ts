import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  search: {paddingHorizontal: space.page, paddingTop: space.md},
}));
