import type {PropsWithChildren} from 'react';
import {AppText} from '@app/components/primitives/app-text';
import {Column} from '@app/components/primitives/layout';

export function Section({title, children}: PropsWithChildren<{title: string}>) {
  return (
    <Column gap="xs">
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {children}
    </Column>
  );
}
