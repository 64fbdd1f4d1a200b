import {createStylesHook} from '@app/theme/createStylesHook';
import {MIN_TOUCH_SIZE, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  cameraAction: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxs, minHeight: MIN_TOUCH_SIZE},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm},
  removedRow: {opacity: 0.5},
  footerButton: {flexGrow: 1, minWidth: '48%', paddingHorizontal: space.xs},
}));
