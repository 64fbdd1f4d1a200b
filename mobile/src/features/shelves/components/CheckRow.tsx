import type {Item} from '@postnook/domain/items/item';
import {getCheckState} from '@postnook/domain/shelves/checkDraft';
import {useTranslation} from 'react-i18next';
import {ItemHeading} from '@app/components/mailroom/item-heading';
import {useItemTitle} from '@app/components/mailroom/item-row/useItemTitle';
import {Thumbnail} from '@app/components/mailroom/media-image';
import {AppText} from '@app/components/primitives/app-text';
import {CheckboxMark} from '@app/components/primitives/checkbox';
import {Column} from '@app/components/primitives/layout';
import {Touchable} from '@app/components/primitives/touchable';
import {useIsNarrowWindow} from '@app/theme/useIsNarrowWindow';
import {formatTimeAgo, joinParts} from '@app/utils/format';
import {formatPackageBadge} from '@app/utils/formatPackageBadge';
import type {ActiveCheck} from '../hooks/useShelfCheck';
import {useStyles} from './styles';

export function CheckRow({check, item}: {check: ActiveCheck; item: Item}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const {name, unit} = useItemTitle(item);
  const state = getCheckState(check.draft, item);
  const isFound = state !== 'not_seen';
  const details = joinParts(
    item.direction === 'outbound' && t('packages.directions.outbound'),
    item.isLetter && t('common.letter'),
    item.carrier,
    formatTimeAgo(item.receivedAt),
  );
  const confirmedText = state === 'confirmed' && t('shelves.check.confirmed');
  const missingText = item.isMissing && !isFound && t('shelves.missing.pill');

  return (
    <Touchable
      role="checkbox"
      aria-checked={isFound}
      label={joinParts(name, unit, details, confirmedText, missingText, formatPackageBadge(item.packageNumber, null))}
      disabled={state === 'confirmed'}
      onPress={() => check.setSeen(item, !isFound)}
      style={styles.row}
    >
      <CheckboxMark isChecked={isFound} />
      <Column fill>
        <ItemHeading
          picture={!isNarrow && <Thumbnail item={item} size={44} />}
          title={name}
          unit={unit}
          packageNumber={item.packageNumber}
          shelf={null}
        >
          <AppText variant="label" color="textSecondary">
            {confirmedText || details}
          </AppText>
          {missingText && (
            <AppText variant="label" weight="bold" color="error">
              {missingText}
            </AppText>
          )}
        </ItemHeading>
      </Column>
    </Touchable>
  );
}
