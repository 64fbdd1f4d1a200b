import type {PropsWithChildren} from 'react';
import {ShutterButton} from '@app/components/mailroom/shutter-button';
import {AppButton, type AppButtonProps} from '@app/components/primitives/app-button';
import {Row} from '@app/components/primitives/layout';
import {useStyles} from './ScanPanel.styles';

interface ShutterRowProps {
  canShoot: boolean;
  onShoot: () => void;
  doneButton: AppButtonProps;
}

/** The shutter, with `children` to its left and the button that ends the step to its right. */
export function ShutterRow({canShoot, onShoot, doneButton, children}: PropsWithChildren<ShutterRowProps>) {
  const styles = useStyles();
  return (
    <Row>
      <Row fill>
        <Row style={styles.sideButtons}>{children}</Row>
      </Row>
      <ShutterButton onPress={onShoot} disabled={!canShoot} />
      <Row fill justify="flex-end">
        <AppButton variant="accent" style={styles.doneButton} {...doneButton} />
      </Row>
    </Row>
  );
}
