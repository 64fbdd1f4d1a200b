import type {ParsedRoster} from '@postnook/domain/rosterImport/roster';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {Notice} from '@app/components/primitives/notice';
import {formatTruncatedList} from './formatTruncatedList';
import {hasAccent} from './previewEntries';

const MAX_ACCENTED_NAME_COUNT = 4;

/** Says what the parser had to guess or choose. */
export function FileNotices({roster}: {roster: ParsedRoster}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'rosterImport.preview'});
  const accentedNames = useMemo(() => roster.rows.map(row => row.name).filter(hasAccent), [roster]);
  return (
    <>
      {roster.isEncodingGuessed && (
        <Notice tone="warning" icon={Languages} title={t('encodingTitle')} message={t('encodingMessage')}>
          {accentedNames.length > 0 && (
            <AppText variant="label" weight="bold" tone="warning">
              {formatTruncatedList(accentedNames, MAX_ACCENTED_NAME_COUNT)}
            </AppText>
          )}
        </Notice>
      )}
      {roster.otherSheetRows.length > 0 && (
        <Notice
          tone="info"
          icon={Layers}
          title={t('otherSheetsTitle', {name: roster.sheetNames[roster.sheetIndex] ?? ''})}
          message={t('otherSheetsMessage')}
        />
      )}
    </>
  );
}
