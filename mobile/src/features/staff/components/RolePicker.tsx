import type {Role} from '@postnook/domain/staff/staffUser';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {AppText} from '@app/components/primitives/app-text';
import {TouchableCard} from '@app/components/primitives/card';
import {IconTile} from '@app/components/primitives/icon-tile';
import {Column, Row} from '@app/components/primitives/layout';
import {useTheme} from '@app/theme/ThemeContext';
import {ROLE_APPEARANCE} from './StaffPills';

const ROLES: Role[] = ['staff', 'admin'];

export function RolePicker({value, onChange}: {value: Role; onChange: (role: Role) => void}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Column gap="xs" role="radiogroup" aria-label={t('staff.roleLabel')}>
      <AppText variant="label" weight="bold" aria-hidden>
        {t('staff.roleLabel')}
      </AppText>
      {ROLES.map(role => {
        const isChecked = role === value;
        const Mark = isChecked ? CircleCheck : Circle;
        return (
          <TouchableCard
            key={role}
            role="radio"
            label={t(`staff.role.${role}`)}
            accessibilityHint={t(`staff.roleDescription.${role}`)}
            aria-checked={isChecked}
            onPress={() => !isChecked && onChange(role)}
            style={isChecked && {borderColor: colors.primary}}
          >
            <Row gap="sm">
              <IconTile {...ROLE_APPEARANCE[role]} />
              <Column fill>
                <AppText weight="bold">{t(`staff.role.${role}`)}</AppText>
                <AppText variant="label" color="textSecondary">
                  {t(`staff.roleDescription.${role}`)}
                </AppText>
              </Column>
              <Mark size={22} color={isChecked ? colors.primary : colors.inputBorder} />
            </Row>
          </TouchableCard>
        );
      })}
    </Column>
  );
}
