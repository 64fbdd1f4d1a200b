import {FlashList} from '@shopify/flash-list';
import Archive from 'lucide-react-native/icons/archive';
import FileUp from 'lucide-react-native/icons/file-up';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PullToRefresh} from '@app/components/mailroom/pull-to-refresh';
import {AppButton} from '@app/components/primitives/app-button';
import {Chip, ChipBar} from '@app/components/primitives/chip';
import {EmptyState} from '@app/components/primitives/empty-state';
import {IconButton} from '@app/components/primitives/icon-button';
import {Screen, useListContentStyle} from '@app/components/mailroom/screen';
import {SearchField} from '@app/components/primitives/search-field';
import {useRosterSync} from '@app/hooks/contexts';
import {useRoster} from '@app/hooks/useRoster';
import type {ScreenProps} from '@app/navigation/routes';
import {CardRow} from '../components/CardRow';
import {RecipientRow} from '../components/RecipientRow';
import {RosterLoadingState} from '../components/RosterLoadingState';
import {useRecipientList} from '../hooks/useRecipientList';
import {useStyles} from './RecipientsScreen.styles';

export function RecipientsScreen({navigation}: ScreenProps<'Recipients'>) {
  const styles = useStyles();
  const {t} = useTranslation();
  const rosterSync = useRosterSync();
  const contentStyle = useListContentStyle();
  const {isLoaded, recipientsById} = useRoster();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<'current' | 'archived'>('current');
  // The list can hold tens of thousands of rows, so typing does not wait for it.
  const query = useDeferredValue(text.trim());
  const matches = useRecipientList(query);
  const recipients = matches[filter];
  const hasRecipients = isLoaded && recipientsById.size > 0;
  const addAction = {
    label: t('recipients.add'),
    icon: UserPlus,
    requiresConnection: true,
    onPress: () => navigation.navigate('RecipientForm', {}),
  };
  const importAction = {
    label: t('recipients.importFile'),
    icon: FileUp,
    onPress: () => navigation.navigate('RosterImport'),
  };

  function renderEmptyState() {
    if (!isLoaded) return <RosterLoadingState />;
    if (query && filter === 'current' && matches.archived.length > 0) {
      return (
        <EmptyState
          icon={Archive}
          title={t('recipients.empty.onlyArchivedTitle', {query})}
          action={{
            label: t('recipients.empty.showArchived'),
            variant: 'secondary',
            onPress: () => setFilter('archived'),
          }}
        />
      );
    }
    if (query) {
      return (
        <EmptyState
          icon={SearchX}
          title={t('recipients.empty.noResultsTitle', {query})}
          message={t('recipients.empty.noResultsMessage')}
          action={addAction}
        />
      );
    }
    if (filter === 'archived') {
      return (
        <EmptyState
          icon={Archive}
          title={t('recipients.empty.archivedTitle')}
          message={t('recipients.empty.archivedMessage')}
        />
      );
    }
    return (
      <EmptyState
        icon={Users}
        title={t('recipients.empty.title')}
        message={t('recipients.empty.message')}
        action={{...importAction, variant: 'secondary'}}
      />
    );
  }

  return (
    <Screen
      title={t('recipients.title')}
      isScrollable={!hasRecipients}
      onRefresh={rosterSync.refresh}
      headerRight={hasRecipients && <IconButton {...importAction} color="onDark" />}
      // During a search, a footer above the keyboard would cover the results on a small phone.
      footer={query === '' && <AppButton {...addAction} />}
    >
      {hasRecipients ? (
        <>
          <View style={styles.search}>
            <SearchField placeholder={t('recipients.searchPlaceholder')} value={text} onChangeText={setText} />
          </View>
          <ChipBar>
            {(['current', 'archived'] as const).map(value => (
              <Chip
                key={value}
                label={t(`recipients.${value}Filter`, {count: matches[value].length})}
                isSelected={filter === value}
                onPress={() => setFilter(value)}
              />
            ))}
          </ChipBar>
          <FlashList
            key={`${filter}:${query}`}
            data={recipients}
            keyExtractor={recipient => recipient.id}
            renderItem={({item, index}) => (
              <CardRow index={index} rowCount={recipients.length}>
                <RecipientRow recipient={item} />
              </CardRow>
            )}
            ListEmptyComponent={renderEmptyState()}
            maintainVisibleContentPosition={{disabled: true}}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            refreshControl={<PullToRefresh onRefresh={rosterSync.refresh} />}
            contentContainerStyle={contentStyle}
          />
        </>
      ) : (
        renderEmptyState()
      )}
    </Screen>
  );
}
