import {StackActions, useIsFocused} from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Rows3 from 'lucide-react-native/icons/rows-3';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@app/components/mailroom/screen';
import {AppButton} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {ListCard} from '@app/components/primitives/card';
import {EmptyState} from '@app/components/primitives/empty-state';
import {IconTile} from '@app/components/primitives/icon-tile';
import {Column} from '@app/components/primitives/layout';
import {ListRow} from '@app/components/primitives/list-row';
import {Sheet} from '@app/components/primitives/sheet';
import {SkeletonList} from '@app/components/primitives/skeleton';
import {useMembership} from '@app/hooks/contexts';
import {useCurrentMailroom, useMailroomLabel} from '@app/hooks/useCurrentMailroom';
import type {ScreenProps} from '@app/navigation/routes';
import {joinParts} from '@app/utils/format';
import {joinLines} from '@app/utils/formatRecipient';
import {CountsErrorNotice} from '../components/CountsErrorNotice';
import {RenameSheet} from '../components/RenameSheet';
import {useCheckStatuses} from '../hooks/useCheckStatuses';
import {useShelfCountsQuery} from '../hooks/useShelfCountsQuery';

export function ShelvesScreen({navigation}: ScreenProps<'Shelves'>) {
  const {t} = useTranslation();
  const {isAdmin} = useMembership();
  const mailroom = useCurrentMailroom();
  const mailroomLabel = useMailroomLabel();
  const countsQuery = useShelfCountsQuery(mailroom, {enabled: useIsFocused()});
  const {shelves, getCount} = countsQuery;
  const getCheckStatus = useCheckStatuses(mailroom.id);
  const [chosenShelf, setChosenShelf] = useState('');
  const [openSheet, setOpenSheet] = useState<'actions' | 'rename' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function formatSubtitle(shelf: string): string {
    const count = getCount(shelf);
    const contents = joinParts(
      count !== undefined && t('common.packageCount', {count}),
      !mailroom.shelves.includes(shelf) && t('shelves.unlisted'),
    );
    return joinLines(contents, getCheckStatus(shelf).lastCheckText);
  }

  function openCheck(): void {
    closeSheet();
    navigation.navigate('ShelfCheck', {mailroomId: mailroom.id, shelf: chosenShelf});
  }

  function showPackages(): void {
    closeSheet();
    const filter = {shelf: {name: chosenShelf}};
    navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Packages', params: {filter}}));
  }

  return (
    <Screen
      title={t('shelves.title')}
      subtitle={mailroomLabel}
      savedAt={countsQuery.updatedAt}
      onRefresh={countsQuery.refresh}
    >
      {countsQuery.error && <CountsErrorNotice error={countsQuery.error} onRetry={countsQuery.retry} />}
      {shelves.length > 0 && (
        <ListCard>
          {shelves.map(shelf => (
            <ListRow
              key={shelf}
              leading={<IconTile icon={Rows3} tone={mailroom.shelves.includes(shelf) ? 'accent' : 'neutral'} />}
              title={shelf}
              subtitle={formatSubtitle(shelf)}
              highlight={getCheckStatus(shelf).highlight}
              onPress={() => {
                setChosenShelf(shelf);
                setOpenSheet('actions');
              }}
            />
          ))}
        </ListCard>
      )}
      {shelves.length === 0 && !countsQuery.data && !countsQuery.error && <SkeletonList rowCount={3} />}
      {shelves.length === 0 && countsQuery.data && (
        <EmptyState icon={Rows3} title={t('shelves.empty.title')} message={t('shelves.empty.message')} />
      )}

      <Sheet
        isVisible={openSheet === 'actions'}
        onClose={closeSheet}
        title={t('common.shelfName', {shelf: chosenShelf})}
      >
        <AppText color="textSecondary">{formatSubtitle(chosenShelf)}</AppText>
        <Column gap="xs">
          <AppButton
            label={t(getCheckStatus(chosenShelf).isInProgress ? 'shelves.continueCheck' : 'shelves.startCheck')}
            icon={ClipboardCheck}
            onPress={openCheck}
          />
          <AppButton label={t('shelves.showPackages')} icon={Package} variant="secondary" onPress={showPackages} />
          {isAdmin && (
            <AppButton
              label={t('shelves.rename.open')}
              icon={Pencil}
              variant="secondary"
              onPress={() => setOpenSheet('rename')}
            />
          )}
        </Column>
      </Sheet>
      <RenameSheet
        isVisible={openSheet === 'rename'}
        onClose={closeSheet}
        mailroomId={mailroom.id}
        shelf={chosenShelf}
      />
    </Screen>
  );
}
