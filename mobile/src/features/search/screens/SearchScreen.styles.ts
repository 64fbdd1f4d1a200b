import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  field: {paddingHorizontal: space.page, paddingTop: space.md, marginBottom: -space.xxs},
}));
