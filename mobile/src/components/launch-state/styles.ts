import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  page: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, backgroundColor: colors.page},
}));
