import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@app/components/primitives/icon-button';
import {TextField, type TextFieldProps} from '@app/components/primitives/text-field';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends Pick<TextFieldProps, 'autoFocus' | 'inputRef' | 'trailing' | 'onSubmitEditing'> {
  /** Also the field's label for screen readers. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** Shows `trailing` while it is empty, and a Clear button otherwise. */
export function SearchField({trailing, ...props}: SearchFieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      {...props}
      label={props.placeholder}
      isLabelHidden
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      trailing={
        props.value ? (
          <IconButton icon={X} label={t('common.clear')} onPress={() => props.onChangeText('')} />
        ) : (
          trailing
        )
      }
    />
  );
}
