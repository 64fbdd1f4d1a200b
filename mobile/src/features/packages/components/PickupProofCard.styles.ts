import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  card: {padding: 14, gap: space.xs},
  evidence: {height: 150},
  signature: {backgroundColor: colors.paper, borderWidth: 1, borderColor: colors.border},
}));
