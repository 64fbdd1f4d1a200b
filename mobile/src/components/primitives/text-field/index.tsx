import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useContext, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {IconButton} from '@app/components/primitives/icon-button';
import {LabelIcon} from '@app/components/primitives/label-icon';
import {Column, Row} from '@app/components/primitives/layout';
import {IsInSheetContext} from '@app/components/primitives/sheet';
import {useAnnouncement} from '@app/hooks/useAnnouncement';
import {useTheme} from '@app/theme/ThemeContext';
import {MAX_FONT_SCALE} from '@app/theme/tokens';
import {useStyles} from './styles';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Highlights a value that should be checked, with this text under it. */
  warning?: string;
  error?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  inputRef?: (input: Pick<TextInput, 'focus'> | null | undefined) => void;
}

export function FieldError({message}: {message: string}) {
  const {colors} = useTheme();
  useAnnouncement(message);
  return (
    <Row gap="xs" align="flex-start" role="alert" accessible>
      <LabelIcon icon={CircleAlert} color={colors.error} />
      <AppText variant="label" color="error">
        {message}
      </AppText>
    </Row>
  );
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  warning,
  error,
  icon: Icon,
  trailing,
  inputRef,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const note = warning ?? hint;

  return (
    <Column gap="xxs">
      {!isLabelHidden && (
        <AppText variant="label" weight="bold" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, !!warning && styles.warning, isFocused && styles.focused, !!error && styles.invalid]}>
        {Icon && <Icon size={20} color={colors.textSecondary} style={styles.icon} />}
        <Input
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? note}
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...props}
          secureTextEntry={props.secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline]}
        />
        {props.secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
      {!error && note ? (
        <AppText variant="label" color="textSecondary" tone={warning ? 'warning' : undefined}>
          {note}
        </AppText>
      ) : null}
    </Column>
  );
}
