import {findMailroom} from '@postnook/domain/mailrooms/mailroom';
import {MAX_SHORT_TEXT_LENGTH} from '@postnook/domain/shared/fields';
import {findListedShelf} from '@postnook/domain/shelves/shelfNames';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';
import {Chip} from '@app/components/primitives/chip';
import {Row} from '@app/components/primitives/layout';
import {Sheet} from '@app/components/primitives/sheet';
import {TextField} from '@app/components/primitives/text-field';
import {useMembership} from '@app/hooks/contexts';
import {useCurrentMailroom} from '@app/hooks/useCurrentMailroom';
import {space} from '@app/theme/tokens';

interface ShelfChoiceProps {
  /** The mailroom whose shelves are offered. Defaults to the current one. */
  mailroomId?: string;
  /** `undefined` when no one shelf is current, as for several packages. */
  value: string | null | undefined;
  onChange: (location: string | null) => void;
}

function ShelfChoices({mailroomId, value, onChange}: ShelfChoiceProps) {
  const {t} = useTranslation();
  const currentId = useCurrentMailroom().id;
  const shelves = findMailroom(useMembership().organisation, mailroomId ?? currentId)?.shelves ?? [];
  const [text, setText] = useState('');
  const choices = value && !shelves.includes(value) ? [...shelves, value] : shelves;
  const typedShelf = findListedShelf(shelves, text.trim()) ?? text.trim();

  return (
    <>
      <Row wrap style={{columnGap: space.xs}}>
        {choices.map(shelf => (
          <Chip
            key={shelf}
            label={shelf}
            accessibilityLabel={t('common.shelfName', {shelf})}
            isSelected={shelf === value}
            onPress={() => onChange(shelf)}
          />
        ))}
        <Chip label={t('common.shelfPicker.none')} isSelected={value === null} onPress={() => onChange(null)} />
      </Row>
      <TextField
        label={t('common.shelfPicker.other')}
        placeholder={t('common.shelfPicker.otherPlaceholder')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        autoCorrect={false}
        onSubmitEditing={() => typedShelf && onChange(typedShelf)}
      />
      <AppButton label={t('common.shelfPicker.use')} disabled={!typedShelf} onPress={() => onChange(typedShelf)} />
    </>
  );
}

export function ShelfPickerSheet({
  isVisible,
  onClose,
  mailroomId,
  value,
  onChange,
}: ShelfChoiceProps & {isVisible: boolean; onClose: () => void}) {
  const {t} = useTranslation();
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('common.shelfPicker.title')}>
      <ShelfChoices
        mailroomId={mailroomId}
        value={value}
        onChange={location => {
          onClose();
          onChange(location);
        }}
      />
    </Sheet>
  );
}
