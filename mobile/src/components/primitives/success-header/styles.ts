import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors, tones}) => ({
  container: {alignItems: 'center', gap: space.xxs, paddingTop: space.lg, paddingBottom: space.xs},
  halo: {marginBottom: space.sm, padding: space.md, borderRadius: radius.pill, backgroundColor: tones.success.fill},
  disc: {padding: space.md, borderRadius: radius.pill, backgroundColor: colors.success},
}));
