import type {Item} from '@postnook/domain/items/item';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import {groupBy} from 'es-toolkit/array';
import {useTranslation} from 'react-i18next';
import {CallButton} from '@app/components/mailroom/call-button';
import {AppButton} from '@app/components/primitives/app-button';
import {ListCard} from '@app/components/primitives/card';
import {Row} from '@app/components/primitives/layout';
import {ListRow} from '@app/components/primitives/list-row';
import {Section} from '@app/components/primitives/section';
import {useChangeItemsMutation} from '@app/hooks/useChangeItemsMutation';
import {useRecipient} from '@app/hooks/useRoster';
import {formatRecipientDetails, joinParts} from '@app/utils/format';
import {joinLines} from '@app/utils/formatRecipient';

function RecipientItemsRow({recipientId, items}: {recipientId: string; items: Item[]}) {
  const {t} = useTranslation();
  const recipient = useRecipient(recipientId);
  const {changeItems, pendingAction} = useChangeItemsMutation();
  if (!recipient) return null;

  const name = getDisplayName(recipient);
  return (
    <ListRow
      title={name}
      subtitle={joinLines(
        formatRecipientDetails(recipient),
        joinParts(
          t('common.packageCount', {count: items.length}),
          items.some(item => item.perishable) && t('common.perishable'),
        ),
      )}
      trailing={
        <Row gap="xxs">
          {recipient.phone ? <CallButton name={name} phone={recipient.phone} /> : null}
          <AppButton
            label={t('people.inPerson.told')}
            accessibilityLabel={t('people.inPerson.toldName', {name})}
            variant="secondary"
            size="compact"
            requiresConnection
            isLoading={pendingAction !== null}
            onPress={() => changeItems(items, {action: 'tell_in_person'})}
          />
        </Row>
      }
    />
  );
}

/** A row for each recipient of `items`, the longest waiting first. It renders nothing without items. */
export function TellInPersonList({items}: {items: Item[]}) {
  const {t} = useTranslation();
  if (items.length === 0) return null;
  const sortedItems = [...items].sort((left, right) => left.receivedAt - right.receivedAt);
  return (
    <Section title={t('people.inPerson.title')}>
      <ListCard>
        {Object.entries(groupBy(sortedItems, item => item.recipientId ?? '')).map(([recipientId, recipientItems]) => (
          <RecipientItemsRow key={recipientId} recipientId={recipientId} items={recipientItems} />
        ))}
      </ListCard>
    </Section>
  );
}
