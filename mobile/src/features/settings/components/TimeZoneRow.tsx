import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {ListCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {ListRow} from '@app/components/primitives/list-row';
import {SearchField} from '@app/components/primitives/search-field';
import {Sheet} from '@app/components/primitives/sheet';
import {FieldError} from '@app/components/primitives/text-field';
import {useTheme} from '@app/theme/ThemeContext';
import {joinParts} from '@app/utils/format';
import {findTimeZone, getTimeZoneCity, listCountryTimeZones, searchTimeZones} from '../timeZones';

interface TimeZoneProps {
  value: string;
  onChange: (timeZone: string) => void;
}

function TimeZoneChoices({value, onChange}: TimeZoneProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [text, setText] = useState('');
  const query = text.trim();
  const zones = query ? searchTimeZones(query) : listCountryTimeZones(value);
  const currentZone = findTimeZone(value);

  return (
    <>
      <SearchField placeholder={t('settings.mailroom.timeZoneSearch')} value={text} onChangeText={setText} />
      {zones.length > 0 && (
        <ListCard>
          {zones.map(zone => (
            <ListRow
              key={zone.name}
              title={getTimeZoneCity(zone.name)}
              subtitle={joinParts(zone.alternativeName, zone.countryName)}
              trailing={zone === currentZone ? <Check size={20} color={colors.accentText} /> : null}
              onPress={() => onChange(zone.name)}
            />
          ))}
        </ListCard>
      )}
      {(!query || zones.length === 0) && (
        <AppText color="textSecondary" align="center">
          {query ? t('settings.mailroom.timeZoneNoResults', {query}) : t('settings.mailroom.timeZoneHint')}
        </AppText>
      )}
    </>
  );
}

export function TimeZoneRow({value, onChange, error}: TimeZoneProps & {error?: string}) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        title={t('settings.mailroom.timeZone')}
        subtitle={joinParts(getTimeZoneCity(value), findTimeZone(value)?.alternativeName)}
        leading={<IconTile icon={Globe} tone="info" />}
        onPress={() => setIsSheetVisible(true)}
      />
      {error ? <FieldError message={error} /> : null}
      <Sheet
        isTall
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('settings.mailroom.timeZone')}
      >
        <TimeZoneChoices
          value={value}
          onChange={timeZone => {
            setIsSheetVisible(false);
            onChange(timeZone);
          }}
        />
      </Sheet>
    </>
  );
}
