import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  content: {flexGrow: 1, gap: space.md, paddingHorizontal: space.page, paddingTop: 60, paddingBottom: space.sm},
  shortContent: {gap: space.sm, paddingTop: space.md},
  back: {position: 'absolute', top: space.xxs, left: space.xs, zIndex: 1},
  heading: {marginBottom: space.sm},
  centered: {marginTop: 'auto'},
  headingText: {alignSelf: 'stretch'},
  footer: {marginTop: 'auto'},
}));
