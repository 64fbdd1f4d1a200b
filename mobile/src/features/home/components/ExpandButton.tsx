import {useTranslation} from 'react-i18next';
import {AppButton} from '@app/components/primitives/app-button';

interface ExpandButtonProps {
  /** Shows while the list is collapsed. */
  label: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function ExpandButton({label, isExpanded, onChange}: ExpandButtonProps) {
  const {t} = useTranslation();
  return (
    <AppButton
      variant="link"
      size="compact"
      label={isExpanded ? t('home.showFewer') : label}
      onPress={() => onChange(!isExpanded)}
    />
  );
}
