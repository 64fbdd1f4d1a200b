import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  header: {paddingTop: space.md, paddingBottom: space.xs},
}));
