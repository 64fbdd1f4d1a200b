import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  content: {flexGrow: 1, paddingHorizontal: space.xs},
}));
