import type {PropsWithChildren} from 'react';
import {AppText} from '@app/components/app-text';
import {Column} from '@app/components/layout';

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
