import {REQUEST_TYPE_LABELS, type ActionRequest} from '@postnook/domain/requests/actionRequest';
import {getAvailableActions} from '@postnook/domain/requests/resolution';
import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Snowflake from 'lucide-react-native/icons/snowflake';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Card} from '@app/components/primitives/card';
import {Row} from '@app/components/primitives/layout';
import {Pill} from '@app/components/primitives/pill';
import {StatusPill} from '@app/components/mailroom/status-pill';
import {Touchable} from '@app/components/primitives/touchable';
import {useItemQuery} from '@app/hooks/useItemQuery';
import {formatTimeAgo, joinParts} from '@app/utils/format';
import {useRequesterName} from '../hooks/useRequesterName';
import {useResolveRequestMutation} from '../hooks/useResolveRequestMutation';
import {useStyles} from './RequestCard.styles';
import {RequestedItem} from './RequestedItem';
import {RequestInstruction} from './RequestInstruction';
import type {SheetAction} from './ResolutionSheets';

interface RequestCardProps {
  request: ActionRequest;
  now: number;
  /** Accept takes one press; the other actions continue in a sheet. */
  onOpenSheet: (action: SheetAction) => void;
}

export function RequestCard({request, now, onOpenSheet}: RequestCardProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const item = useItemQuery(request.itemId).data;
  const name = useRequesterName(request);
  const {resolveRequest, isPending} = useResolveRequestMutation(request);
  const actions = getAvailableActions(request, now);

  return (
    <Card style={styles.card}>
      <Touchable
        label={joinParts(name, item?.carrier, item?.location && t('common.shelfName', {shelf: item.location}))}
        accessibilityHint={t('requests.openItem')}
        onPress={() => navigation.navigate('ItemDetail', {itemId: request.itemId})}
      >
        <RequestedItem request={request} item={item} />
      </Touchable>
      <Row gap="xxs" wrap>
        <Pill
          tone="neutral"
          icon={Clock}
          label={t('requests.askedAgo', {time: formatTimeAgo(request.createdAt, now)})}
        />
        {request.status === 'accepted' && <Pill tone="success" icon={Check} label={t('requests.accepted')} />}
        {item?.perishable && <Pill tone="danger" icon={Snowflake} label={t('common.perishable')} />}
        {item?.status === 'held' && <StatusPill item={item} />}
      </Row>
      <RequestInstruction request={request} now={now} />
      <Row gap="xs" wrap>
        {actions.map(action => {
          const label = t(`requests.actions.${action}`);
          return (
            <AppButton
              key={action}
              label={label}
              accessibilityLabel={t('requests.actions.label', {
                action: label,
                type: REQUEST_TYPE_LABELS[request.type],
                name,
              })}
              variant={action === actions.at(-1) ? 'primary' : 'secondary'}
              size="compact"
              onPress={() => (action === 'accept' ? resolveRequest({action}) : onOpenSheet(action))}
              isLoading={isPending && action === 'accept'}
              disabled={isPending && action !== 'accept'}
              requiresConnection
              style={styles.button}
            />
          );
        })}
      </Row>
    </Card>
  );
}
