import type {LucideIcon} from 'lucide-react-native';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {AppButton, type AppButtonProps} from '@app/components/primitives/app-button';
import {AppText} from '@app/components/primitives/app-text';
import {LabelIcon} from '@app/components/primitives/label-icon';
import {Column, Row} from '@app/components/primitives/layout';
import {useTheme} from '@app/theme/ThemeContext';
import type {Tone} from '@app/theme/themes';
import {space} from '@app/theme/tokens';
import {useStyles} from './styles';

interface NoticeProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string | null;
}

/** A tinted message inside a screen or a card. */
export function Notice({tone, icon, title, message, children}: PropsWithChildren<NoticeProps>) {
  const styles = useStyles();
  const {fill, text} = useTheme().tones[tone];
  return (
    <View style={[styles.notice, {backgroundColor: fill}]}>
      <LabelIcon icon={icon} color={text} />
      <Column fill>
        <AppText variant="label" weight="bold" tone={tone}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="label" tone={tone}>
            {message}
          </AppText>
        ) : null}
        {children}
      </Column>
    </View>
  );
}

export function NoticeButton(props: AppButtonProps) {
  return (
    <Row style={{marginTop: space.xs}}>
      <AppButton variant="secondary" size="compact" {...props} />
    </Row>
  );
}
