import type {Recipient} from '@postnook/domain/recipients/recipient';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/primitives/avatar';
import {ListRow} from '@app/components/primitives/list-row';
import {joinParts} from '@app/utils/format';
import {formatRecipientRow} from '@app/utils/formatRecipient';

interface PersonRowProps {
  recipient: Recipient;
  /** Every result of the search, `recipient` included. */
  results: Recipient[];
  query: string;
  highlight?: string;
  onSelect: (recipient: Recipient, householdName: string | null) => void;
}

export function PersonRow({recipient, results, query, highlight, onSelect}: PersonRowProps) {
  const {t} = useTranslation();
  const {title, subtitle, householdName} = formatRecipientRow(recipient, results, query);
  return (
    <ListRow
      leading={<Avatar name={title} />}
      title={title}
      subtitle={joinParts(recipient.archived && t('common.movedOut'), subtitle)}
      highlight={highlight}
      onPress={() => onSelect(recipient, householdName)}
    />
  );
}
