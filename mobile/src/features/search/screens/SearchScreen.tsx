import {useNavigation} from '@react-navigation/native';
import {SEARCH_MODES, getSearchTerms, type SearchQuery} from '@postnook/domain/search/searchQuery';
import PackageSearch from 'lucide-react-native/icons/package-search';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Chip, ChipBar} from '@app/components/primitives/chip';
import {EmptyState} from '@app/components/primitives/empty-state';
import {IconButton} from '@app/components/primitives/icon-button';
import {Screen, useListContentStyle} from '@app/components/mailroom/screen';
import {SearchField} from '@app/components/primitives/search-field';
import type {ScreenProps} from '@app/navigation/routes';
import {SearchResults} from '../components/SearchResults';
import {TrackingSuffixHint} from '../components/TrackingSuffixHint';
import {useDebouncedValue} from '@app/hooks/useDebouncedValue';
import {useStyles} from './SearchScreen.styles';

/** Every search is billed, so one starts only when typing pauses. */
const DEBOUNCE_DELAY_MS = 300;

function SearchForm({trackingNumber}: {trackingNumber?: string}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useListContentStyle();
  const [input, setInput] = useState<SearchQuery>({
    text: trackingNumber ?? '',
    mode: trackingNumber ? 'trackingNumber' : 'all',
    includeVoided: false,
  });
  const changeInput = (changes: Partial<SearchQuery>) => setInput(current => ({...current, ...changes}));
  const {mode, includeVoided} = input;
  const text = useDebouncedValue(input.text.trim(), DEBOUNCE_DELAY_MS);
  const query = useMemo(() => ({text, mode, includeVoided}), [text, mode, includeVoided]);
  const openScanner = () => navigation.navigate('BarcodeSearch');

  return (
    <Screen
      title={t('search.title')}
      isScrollable={false}
      headerRight={
        <IconButton icon={ScanBarcode} color="onDark" label={t('search.scanBarcode')} onPress={openScanner} />
      }
    >
      <View style={styles.field}>
        <SearchField
          placeholder={t(`search.placeholders.${mode}`)}
          value={input.text}
          onChangeText={nextText => changeInput({text: nextText})}
          autoFocus={!trackingNumber}
        />
      </View>
      <ChipBar>
        {SEARCH_MODES.map(option => (
          <Chip
            key={option}
            label={t(`search.modes.${option}`)}
            isSelected={option === mode}
            onPress={() => changeInput({mode: option})}
          />
        ))}
      </ChipBar>
      {getSearchTerms(query).length > 0 ? (
        <SearchResults query={query} onChange={changeInput} />
      ) : (
        <ScrollView
          contentContainerStyle={contentStyle}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        >
          <TrackingSuffixHint query={query} />
          <EmptyState
            icon={PackageSearch}
            title={t('search.start.title')}
            message={t('search.start.message')}
            action={{label: t('search.scanner.start'), icon: ScanBarcode, variant: 'secondary', onPress: openScanner}}
          />
        </ScrollView>
      )}
    </Screen>
  );
}

export function SearchScreen({route: {params}}: ScreenProps<'Search'>) {
  return <SearchForm key={params?.scannedAt} trackingNumber={params?.trackingNumber} />;
}
