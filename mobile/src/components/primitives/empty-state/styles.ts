import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
  },
  icon: {position: 'absolute', top: 46, left: 62},
  text: {maxWidth: 300},
  action: {minWidth: 180},
}));
