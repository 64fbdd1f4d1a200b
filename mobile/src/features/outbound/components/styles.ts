import {createStylesHook} from '@app/theme/createStylesHook';
import {MIN_TOUCH_SIZE, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  cameraAction: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxs, minHeight: MIN_TOUCH_SIZE},
  footerButton: {flexGrow: 1, minWidth: '48%', paddingHorizontal: space.xs},
}));
