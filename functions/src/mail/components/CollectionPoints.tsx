import {Section, Text} from 'react-email';
import {IN_TRANSIT_ADVICE, type CollectionPoint} from '../collectionPoints';
import {Caption, MultilineText, Panel} from './elements';
import {TEXT_STYLES} from './theme';

export function CollectionPoints({points}: {points: CollectionPoint[]}) {
  return points.map(({title, itemCount, directions, openingHours, isInTransit}, index) => (
    <Panel key={index}>
      <Section style={{padding: 4}}>
        {itemCount && <Caption>{itemCount}</Caption>}
        <Text style={TEXT_STYLES.title}>{title}</Text>
        {(isInTransit ? [IN_TRANSIT_ADVICE] : [directions, openingHours]).map(
          (text, lineIndex) =>
            text && (
              <Caption key={lineIndex}>
                <MultilineText text={text} />
              </Caption>
            ),
        )}
      </Section>
    </Panel>
  ));
}
