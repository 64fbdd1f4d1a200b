import {CheckboxMark} from '@app/components/primitives/checkbox';
import {ListRow} from '@app/components/primitives/list-row';
import {Touchable} from '@app/components/primitives/touchable';
import type {PreviewEntry} from './previewEntries';

interface PreviewRowProps {
  entry: PreviewEntry;
  isTicked: boolean;
  onChange: (isTicked: boolean) => void;
}

export function PreviewRow({entry, isTicked, onChange}: PreviewRowProps) {
  const {title} = entry;
  const subtitle = entry.getSubtitle();
  if (entry.keys.length === 0) return <ListRow title={title} subtitle={subtitle} />;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      label={`${title}, ${subtitle}`}
      onPress={() => onChange(!isTicked)}
    >
      <ListRow title={title} subtitle={subtitle} trailing={<CheckboxMark isChecked={isTicked} />} />
    </Touchable>
  );
}
