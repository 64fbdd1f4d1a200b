import type {Item} from '@postnook/domain/items/item';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import {groupBy, sortBy} from 'es-toolkit/array';
import {useState} from 'react';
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
import {useInPersonItems} from '../hooks/useInPersonItems';
import {HOME_READ_LIMITS} from '../readLimits';
import {ExpandButton} from './ExpandButton';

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

/** A row for each recipient of the `itemCount` items, the longest waiting first. */
export function TellInPersonList({itemCount}: {itemCount: number}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = sortBy(useInPersonItems(itemCount, isExpanded), ['receivedAt']);
  return (
    <Section title={t('people.inPerson.title')}>
      {items.length > 0 && (
        <ListCard>
          {Object.entries(groupBy(items, item => item.recipientId ?? '')).map(([recipientId, recipientItems]) => (
            <RecipientItemsRow key={recipientId} recipientId={recipientId} items={recipientItems} />
          ))}
        </ListCard>
      )}
      {itemCount > HOME_READ_LIMITS.inPersonItems && (
        <ExpandButton
          label={t('home.showAllPackages', {count: itemCount})}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </Section>
  );
}
