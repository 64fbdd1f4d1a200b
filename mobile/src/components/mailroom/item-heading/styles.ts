import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: 10},
  title: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xxs},
}));
