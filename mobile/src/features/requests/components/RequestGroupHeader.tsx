import {REQUEST_TYPE_LABELS, type RequestType} from '@postnook/domain/requests/actionRequest';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {IconTile} from '@app/components/primitives/icon-tile';
import {Row} from '@app/components/primitives/layout';
import {REQUEST_TYPE_APPEARANCE} from '../requestTypeAppearance';
import {useStyles} from './RequestGroupHeader.styles';

export function RequestGroupHeader({type, count}: {type: RequestType; count: number}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const title = REQUEST_TYPE_LABELS[type];
  return (
    <Row
      gap="xs"
      accessible
      role="heading"
      aria-label={t('requests.groupLabel', {type: title, count})}
      style={styles.header}
    >
      <IconTile {...REQUEST_TYPE_APPEARANCE[type]} size={28} />
      <AppText variant="title">{title}</AppText>
      <AppText weight="bold" color="textSecondary">
        {count}
      </AppText>
    </Row>
  );
}
