import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  carriers: {marginHorizontal: space.page, marginTop: space.sm, marginBottom: -space.xs},
  list: {flexGrow: 1, gap: space.xs, paddingHorizontal: space.page, paddingTop: 2, paddingBottom: space.md},
}));
