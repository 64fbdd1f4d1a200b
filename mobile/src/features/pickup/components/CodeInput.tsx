import {PICKUP_CODE_LENGTH} from '@postnook/domain/pickups/pickupCode';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {OtpInput, type OtpInputRef} from 'react-native-otp-entry';
import {useTheme} from '@app/theme/ThemeContext';
import {useStyles} from './styles';

const MAX_DIGIT_FONT_SCALE = 1.4;

/** A controlled `OtpInput`. The library reports a value that is set from outside through `onChange` too. */
export function CodeInput({code, onChange}: {code: string; onChange: (code: string) => void}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const inputRef = useRef<OtpInputRef>(null);
  useEffect(() => inputRef.current?.setValue(code), [code]);

  return (
    <OtpInput
      ref={inputRef}
      type="numeric"
      numberOfDigits={PICKUP_CODE_LENGTH}
      autoFocus={false}
      focusColor={colors.primary}
      onTextChange={onChange}
      textProps={{maxFontSizeMultiplier: MAX_DIGIT_FONT_SCALE}}
      textInputProps={{
        'aria-label': t('pickup.code.label'),
        // The code is in the recipient's mailbox, so the staff phone has nothing to suggest.
        autoComplete: 'off',
        textContentType: 'none',
        keyboardAppearance: isDark ? 'dark' : 'light',
      }}
      theme={{
        containerStyle: styles.digits,
        pinCodeContainerStyle: styles.digit,
        focusedPinCodeContainerStyle: styles.focusedDigit,
        pinCodeTextStyle: styles.digitText,
      }}
    />
  );
}
