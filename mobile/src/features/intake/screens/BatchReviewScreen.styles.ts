import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  list: {flexGrow: 1, gap: space.sm, paddingHorizontal: space.page, paddingTop: 2, paddingBottom: space.md},
}));
