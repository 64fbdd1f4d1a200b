import {createStylesHook} from '@app/theme/createStylesHook';
import {radius} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  preview: {width: '100%', aspectRatio: 1, borderRadius: radius.card, backgroundColor: colors.muted},
}));
