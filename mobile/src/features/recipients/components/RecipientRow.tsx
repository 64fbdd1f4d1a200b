import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useNavigation, StackActions} from '@react-navigation/native';
import {Avatar} from '@app/components/primitives/avatar';
import {ListRow} from '@app/components/primitives/list-row';
import {formatRecipientDetails} from '@app/utils/format';

/** Opens the recipient on top of the current screen, which may be another recipient's. */
export function RecipientRow({recipient}: {recipient: Recipient}) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={recipient.name} />}
      title={recipient.name}
      subtitle={formatRecipientDetails(recipient) || recipient.email}
      onPress={() => navigation.dispatch(StackActions.push('RecipientDetail', {recipientId: recipient.id}))}
    />
  );
}
