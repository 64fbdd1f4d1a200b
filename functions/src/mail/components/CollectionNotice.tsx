import {REQUEST_TYPE_LABELS, type RequestType} from '@postnook/domain/requests/actionRequest';
import {sumBy} from 'es-toolkit';
import {Fragment} from 'react';
import {Column, Img, Row, Section, Text} from 'react-email';
import type {CollectionPoint} from '../collectionPoints';
import {formatCode} from '../format';
import {getImageSource, type InlineImage} from '../images';
import {CollectionPoints} from './CollectionPoints';
import {
  Caption,
  Divider,
  MultilineText,
  OutlineButton,
  Panel,
  Paragraph,
  PrimaryButton,
  TextLink,
  Title,
} from './elements';
import {ItemSummary, type ItemSummaryData} from './ItemSummary';
import {TEXT_STYLES} from './theme';

/** Large enough to scan from 20 cm, and small enough for a 320 px screen. */
const QR_CODE_SIZE = 220;
/** Each button's share of the row, by the length of its label. */
const BUTTON_WEIGHTS: Record<RequestType, number> = {hold: 17, forward: 24, snap_send: 36, discard: 23};

export interface ListedItem {
  /** Set on the first item of each mailroom, when the recipient's items are in several. */
  groupTitle?: string;
  summary: ItemSummaryData;
  actions: {type: RequestType; url?: string}[];
}

interface CollectionNoticeProps {
  heading?: string;
  openingText: string;
  collectionPoints: CollectionPoint[];
  code: string;
  qrCode: InlineImage;
  validUntil: string;
  listedItems: ListedItem[];
  listTitle?: string;
  /** Counts everything that waits, as in "3 packages and 1 letter". Absent when all of it is listed. */
  totalCount?: string;
  /** The name of the recipient's designated pickup person. */
  pickupPersonName?: string;
  /** Present while the recipient is away. */
  awayText?: string;
  /** An absent URL gives a link that does nothing, and `null` leaves the link out. */
  urls: {onMyWay?: string; newCode?: string; allItems?: string; pickupPerson?: string | null; away?: string | null};
}

function ItemActions({actions}: Pick<ListedItem, 'actions'>) {
  if (actions.length === 0) return null;
  const totalWeight = sumBy(actions, ({type}) => BUTTON_WEIGHTS[type]);
  const getWidth = (type: RequestType) => `${Math.round((100 * BUTTON_WEIGHTS[type]) / totalWeight)}%`;
  return (
    <Row>
      {actions.map(({type, url}, index) => (
        <Column key={type} style={{width: getWidth(type), paddingTop: 12, paddingLeft: index === 0 ? 0 : 6}}>
          <OutlineButton href={url}>{REQUEST_TYPE_LABELS[type]}</OutlineButton>
        </Column>
      ))}
    </Row>
  );
}

/** The body of every e-mail that carries a pickup code. */
export function CollectionNotice(props: CollectionNoticeProps) {
  const {openingText, code, qrCode, validUntil, listedItems, listTitle, totalCount, pickupPersonName, urls} = props;
  return (
    <>
      {props.heading && <Title>{props.heading}</Title>}
      <Paragraph>
        <MultilineText text={openingText} />
      </Paragraph>
      {props.awayText && <Paragraph>{props.awayText}</Paragraph>}
      <CollectionPoints points={props.collectionPoints} />
      <PrimaryButton href={urls.onMyWay}>I’m on my way</PrimaryButton>
      <Text style={{...TEXT_STYLES.caption, margin: '8px 0 16px', textAlign: 'center'}}>
        Tap it when you set off. You get a fresh code, and we get everything ready.
      </Text>
      <Panel>
        <Row>
          <Column align="center">
            <Caption>Or show this at the desk</Caption>
            <Img
              src={getImageSource(qrCode)}
              alt="QR code for pickup"
              width={QR_CODE_SIZE}
              height={QR_CODE_SIZE}
              style={{margin: '8px auto', borderRadius: 8}}
            />
            <Text style={TEXT_STYLES.code}>{formatCode(code)}</Text>
            <Caption>{`Valid until ${validUntil}`}</Caption>
            <Caption>
              <TextLink href={urls.newCode}>Get a new code</TextLink>
            </Caption>
          </Column>
        </Row>
      </Panel>
      {listTitle && <Text style={{...TEXT_STYLES.title, marginBottom: 12}}>{listTitle}</Text>}
      {listedItems.map(({groupTitle, summary, actions}, index) => (
        <Fragment key={index}>
          {groupTitle && <Text style={{...TEXT_STYLES.caption, marginBottom: 8, fontWeight: 700}}>{groupTitle}</Text>}
          <ItemSummary summary={summary} />
          <ItemActions actions={actions} />
          <Divider />
        </Fragment>
      ))}
      {totalCount && (
        <Section style={{paddingBottom: 14}}>
          <OutlineButton href={urls.allItems}>{`See all ${totalCount}`}</OutlineButton>
        </Section>
      )}
      {urls.pickupPerson !== null && (
        <Caption>
          {pickupPersonName ? `${pickupPersonName} can collect for you with this code. ` : 'Can’t come yourself? '}
          <TextLink href={urls.pickupPerson}>
            {pickupPersonName ? 'Change your pickup person' : 'Name a pickup person'}
          </TextLink>
        </Caption>
      )}
      {urls.away !== null && (
        <Caption>
          {props.awayText ? 'Plans changed? ' : 'Going away? '}
          <TextLink href={urls.away}>{props.awayText ? 'Change your away date' : 'Hold my packages'}</TextLink>
        </Caption>
      )}
    </>
  );
}
