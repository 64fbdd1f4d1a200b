import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useNavigation, StackActions} from '@react-navigation/native';
import {Avatar} from '@app/components/primitives/avatar';
import {ListRow} from '@app/components/primitives/list-row';
import {formatRecipientRow} from '@app/utils/formatRecipient';

/** Opens the recipient on top of the current screen, which may be another recipient's. */
export function RecipientRow({recipient}: {recipient: Recipient}) {
  const navigation = useNavigation();
  const {title, subtitle} = formatRecipientRow(recipient);
  return (
    <ListRow
      leading={<Avatar name={title} />}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.dispatch(StackActions.push('RecipientDetail', {recipientId: recipient.id}))}
    />
  );
}
