import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  card: {marginBottom: space.xs, gap: space.xs},
  button: {flexGrow: 1, paddingHorizontal: space.xs},
}));
