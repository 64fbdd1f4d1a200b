import {updateItemCallable} from '@postnook/domain/intake/callables';
import type {Item} from '@postnook/domain/items/item';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import type {Recipient} from '@postnook/domain/recipients/recipient';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Divider} from '@app/components/primitives/card';
import {Column} from '@app/components/primitives/layout';
import {RecipientPickerSheet} from '@app/components/mailroom/recipient-picker';
import {SuggestionRow} from '@app/components/mailroom/suggestion-row';
import {useCallableMutation} from '@app/hooks/useCallableMutation';
import {showAliasToast} from '../aliasToast';
import {useAliasOffer} from '../hooks/useAliasOffer';
import {MatchDoubtNote} from './MatchDoubtNote';
import {useStyles} from './ReviewCard.styles';

/** The one-tap suggestions of an unmatched item, and the way to anyone else. */
export function RecipientChoices({item, onChoose}: {item: Item; onChoose: () => void}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const updateItem = useCallableMutation(updateItemCallable);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const pendingId = updateItem.isPending ? updateItem.variables.recipientId : null;
  const isSuggestionPending = item.suggestions.some(({recipientId}) => recipientId === pendingId);

  function chooseRecipient(recipient: Recipient) {
    if (updateItem.isPending) return;
    onChoose();
    updateItem.mutate({itemId: item.id, recipientId: recipient.id});
  }

  return (
    <>
      {/* The card's `AddresseeNotice` says who has moved out. */}
      {item.matchDoubt !== 'archived' && <MatchDoubtNote item={item} />}
      <Divider />
      <Column style={styles.choices}>
        {item.suggestions.map(suggestion => (
          <SuggestionRow
            key={suggestion.recipientId}
            item={item}
            suggestion={suggestion}
            isLoading={suggestion.recipientId === pendingId}
            onChoose={chooseRecipient}
          />
        ))}
        <AppButton
          label={t(item.suggestions.length > 0 ? 'intake.card.findSomeone' : 'intake.edit.chooseRecipient')}
          icon={Search}
          variant="link"
          size="compact"
          requiresConnection
          isLoading={updateItem.isPending && !isSuggestionPending}
          onPress={() => setIsPickerVisible(true)}
        />
      </Column>
      <RecipientPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('intake.edit.chooseRecipient')}
        unmatchedItem={item}
        onSelect={chooseRecipient}
      />
    </>
  );
}

/** Offers to save the label's spelling for the recipient that staff have just chosen. */
export function AliasButton({item, recipient}: {item: Item; recipient: Recipient}) {
  const {t} = useTranslation();
  const updateItem = useCallableMutation(updateItemCallable, {
    onSuccess: ({isAliasSaved}) => showAliasToast(isAliasSaved),
  });
  const alias = useAliasOffer(item, recipient);
  if (!alias) return null;

  return (
    <AppButton
      label={t('intake.card.rememberAlias', {alias, name: getDisplayName(recipient)})}
      icon={BookmarkPlus}
      variant="secondary"
      size="compact"
      requiresConnection
      isLoading={updateItem.isPending}
      onPress={() => updateItem.mutate({itemId: item.id, recipientId: recipient.id, saveAlias: true})}
    />
  );
}
