import {useEffect, useRef} from 'react';
import {OtpInput, type OtpInputRef} from 'react-native-otp-entry';
import {useTheme} from '@app/theme/ThemeContext';
import {useStyles} from './styles';

const DIGIT_COUNT = 6;
/** E-mails print a code as "482 913", so pasted text can be longer than the code. */
const MAX_PASTE_LENGTH = 20;

interface CodeInputProps {
  label: string;
  /** Replaces the digits whenever it changes, as if the user had entered it. */
  value?: string;
  onChange?: (code: string) => void;
  onFilled?: (code: string) => void;
  isInvalid?: boolean;
  disabled?: boolean;
  autoFocus?: boolean;
}

/** Six boxes for a numeric code. Remount it, with a new `key`, to clear it. */
export function CodeInput({
  label,
  value,
  onChange,
  onFilled,
  isInvalid = false,
  disabled,
  autoFocus = true,
}: CodeInputProps) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const inputRef = useRef<OtpInputRef>(null);

  useEffect(() => {
    if (value !== undefined) inputRef.current?.setValue(value);
  }, [value]);

  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={DIGIT_COUNT}
      autoFocus={autoFocus}
      disabled={disabled}
      focusColor={colors.primary}
      onTextChange={onChange}
      onFilled={onFilled}
      textProps={{allowFontScaling: false}}
      textInputProps={{
        'aria-label': label,
        keyboardAppearance: isDark ? 'dark' : 'light',
        style: styles.hiddenInput,
        maxLength: MAX_PASTE_LENGTH,
        onChangeText: text => inputRef.current?.setValue(text.replace(/\D/g, '')),
      }}
      theme={{
        containerStyle: styles.row,
        pinCodeContainerStyle: isInvalid ? {...styles.box, ...styles.invalid} : styles.box,
        focusedPinCodeContainerStyle: styles.focused,
        disabledPinCodeContainerStyle: styles.disabled,
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
}
