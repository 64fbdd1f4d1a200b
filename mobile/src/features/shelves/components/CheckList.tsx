import type {Item} from '@postnook/domain/items/item';
import type {UnexpectedItem} from '@postnook/domain/shelves/unexpectedItems';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PullToRefresh} from '@app/components/mailroom/pull-to-refresh';
import {AppText} from '@app/components/primitives/app-text';
import {space} from '@app/theme/tokens';
import type {ActiveCheck} from '../hooks/useShelfCheck';
import {CheckHeader} from './CheckHeader';
import {CheckRow} from './CheckRow';
import {useStyles} from './styles';
import {UnexpectedRow} from './UnexpectedRow';

type RowContent = {type: 'item'; item: Item} | {type: 'unexpected'; unexpected: UnexpectedItem};
type ListEntry = {key: string} & ({type: 'heading'} | (RowContent & {isFirst: boolean; isLast: boolean}));

const CONTENT_STYLE = {paddingHorizontal: space.page, paddingBottom: space.md};
/** A ticked row moves to the end of the list, and the scroll position must not follow it. */
const CONTENT_POSITION = {disabled: true};

function buildSection(heading: string, rows: RowContent[]): ListEntry[] {
  const entries = rows.map((row, index) => ({
    ...row,
    key: row.type === 'item' ? row.item.id : `code:${row.unexpected.code.value}`,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return rows.length > 0 ? [{type: 'heading', key: heading}, ...entries] : [];
}

export function CheckList({check, onRefresh}: {check: ActiveCheck; onRefresh: () => Promise<unknown>}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const buildItemRows = (items: Item[]) => items.map(item => ({type: 'item', item}) as const);
  const unexpectedRows = check.unexpectedItems.map(unexpected => ({type: 'unexpected', unexpected}) as const);
  const entries = [
    ...buildSection(t('shelves.check.sections.notSeen'), buildItemRows(check.notSeenItems)),
    ...buildSection(t('shelves.check.sections.unexpected'), unexpectedRows),
    ...buildSection(t('shelves.check.sections.found'), buildItemRows(check.foundItems)),
  ];

  return (
    <FlashList
      data={entries}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      renderItem={({item: entry}) =>
        entry.type === 'heading' ? (
          <AppText variant="title" role="heading" style={styles.sectionHeading}>
            {entry.key}
          </AppText>
        ) : (
          <View style={[styles.cardSegment, entry.isFirst && styles.firstSegment, entry.isLast && styles.lastSegment]}>
            {entry.type === 'item' ? (
              <CheckRow check={check} item={entry.item} />
            ) : (
              <UnexpectedRow check={check} unexpected={entry.unexpected} />
            )}
          </View>
        )
      }
      ListHeaderComponent={<CheckHeader check={check} />}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={CONTENT_POSITION}
    />
  );
}
