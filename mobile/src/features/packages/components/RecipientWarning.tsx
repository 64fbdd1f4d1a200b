import type {Item} from '@postnook/domain/items/item';
import type {ItemCommand} from '@postnook/domain/items/itemCommands';
import {mayRecipientExpect} from '@postnook/domain/items/itemOutcome';
import {getDisplayName} from '@postnook/domain/recipients/displayName';
import {REQUEST_TYPE_LABELS} from '@postnook/domain/requests/actionRequest';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {Notice} from '@app/components/primitives/notice';
import {useRecipient} from '@app/hooks/useRoster';
import {useActionRequestQuery} from '../hooks/useItemDetailQueries';

function RequestWarning({requestId, command}: {requestId: string; command: ItemCommand}) {
  const {t} = useTranslation();
  const {data: request} = useActionRequestQuery(requestId);
  // Doing what the request asks completes it.
  if (request?.type === command) return null;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={
        request ? t('packages.request.title', {type: REQUEST_TYPE_LABELS[request.type]}) : t('packages.openRequest')
      }
      message={t('packages.warning.requestEnds')}
    />
  );
}

/** What `command`, which takes `item` away from its recipient, means for them. */
export function RecipientWarning({item, command}: {item: Item; command: ItemCommand}) {
  const {t} = useTranslation();
  const recipient = useRecipient(item.recipientId);
  if (!mayRecipientExpect(item)) return null;
  return (
    <>
      {item.openRequestId && <RequestWarning requestId={item.openRequestId} command={command} />}
      {recipient && (
        <Notice
          tone="info"
          icon={recipient.email ? Mail : MailX}
          title={t(`packages.warning.${recipient.email ? 'email' : 'noEmail'}`, {name: getDisplayName(recipient)})}
        />
      )}
    </>
  );
}
