import {getDisplayName} from '@postnook/domain/recipients/displayName';
import {getFirstName} from '@postnook/domain/text/firstName';
import type {Item} from '@postnook/domain/items/item';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {ItemRow} from '@app/components/mailroom/item-row';
import {Section} from '@app/components/primitives/section';
import {SkeletonList} from '@app/components/primitives/skeleton';
import {CardPlaceholder} from '@app/features/packages/components/CardPlaceholder';
import type {QueryResult} from '@app/hooks/queryResult';
import {useClosedItemsQuery} from '../hooks/useRecipientItemsQuery';

function ItemRows({items}: {items: Item[]}) {
  return items.map(item => <ItemRow key={item.id} item={item} showsMailroom />);
}

function LoadError({error, onRetry}: {error: Error; onRetry: () => void}) {
  return (
    <Card>
      <CardPlaceholder error={error} onRetry={onRetry} />
    </Card>
  );
}

export function OpenItemsSection({recipient, query}: {recipient: Recipient; query: QueryResult<Item[]>}) {
  const {t} = useTranslation();

  function renderContent() {
    if (query.error) return <LoadError error={query.error} onRetry={query.retry} />;
    if (!query.data) return <SkeletonList rowCount={1} />;
    if (query.data.length > 0) return <ItemRows items={query.data} />;
    return (
      <Card>
        <AppText color="textSecondary">
          {t('recipients.packages.noneOpen', {name: getFirstName(getDisplayName(recipient))})}
        </AppText>
      </Card>
    );
  }

  return <Section title={t('recipients.packages.openTitle')}>{renderContent()}</Section>;
}

export function ClosedItemsSection({recipientId, openItems}: {recipientId: string; openItems: Item[]}) {
  const {t} = useTranslation();
  const query = useClosedItemsQuery(recipientId, openItems);
  const items = query.data?.pages.flat() ?? [];
  const error = query.isLoadingError || query.isFetchNextPageError ? query.error : null;
  const loadItems = () => void (items.length > 0 ? query.fetchNextPage() : query.refetch());
  if (items.length === 0 && !error) return null;

  return (
    <Section title={t('recipients.packages.pastTitle')}>
      <ItemRows items={items} />
      {error && <LoadError error={error} onRetry={loadItems} />}
      {!error && query.hasNextPage && (
        <AppButton
          variant="secondary"
          size="compact"
          label={t('recipients.packages.showOlder')}
          requiresConnection
          isLoading={query.isFetchingNextPage}
          onPress={loadItems}
        />
      )}
    </Section>
  );
}
