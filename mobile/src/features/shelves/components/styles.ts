import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 10},
  unexpectedRow: {flexWrap: 'wrap', gap: space.xs},
  unexpectedActions: {marginLeft: 'auto', marginRight: -space.xs},
  sectionHeading: {paddingTop: space.md, paddingBottom: space.xs},
  listHeader: {paddingTop: space.sm},
  // A virtualised list cannot hold a `ListCard`, so each row draws its part of one.
  cardSegment: {
    paddingHorizontal: space.sm,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderBottomWidth: 1,
  },
  firstSegment: {borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  lastSegment: {borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card},
  toolButton: {flexGrow: 1},
  scanResult: {marginHorizontal: space.sm, marginBottom: space.sm},
  filterBanner: {paddingHorizontal: space.page, paddingBottom: space.xs},
}));
