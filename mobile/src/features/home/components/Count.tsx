import {AppText} from '@app/components/primitives/app-text';
import {Column} from '@app/components/primitives/layout';
import {Skeleton} from '@app/components/primitives/skeleton';
import {typeScale} from '@app/theme/tokens';

/** A large number, or its skeleton while it loads. */
export function Count({value}: {value: number | undefined}) {
  if (value === undefined) {
    return (
      <Column justify="center" style={{height: typeScale.heading.lineHeight}}>
        <Skeleton width={32} height={20} />
      </Column>
    );
  }
  return (
    <AppText variant="heading" style={{flexShrink: 0}}>
      {value.toLocaleString('en')}
    </AppText>
  );
}
