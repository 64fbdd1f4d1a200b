import {createStylesHook} from '@app/theme/createStylesHook';

export const useStyles = createStylesHook(() => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: 10},
}));
