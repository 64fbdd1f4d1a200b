/** Recognises the wording that says in what role a name or an address follows. */
import type {LabelEvidence} from '@postnook/domain/labels/nameSpan';
import {minBy} from 'es-toolkit';

export const CAPTION_EVIDENCE = {
  finalRecipient: 'finalRecipientCaption',
  recipient: 'recipientCaption',
  for: 'forCaption',
  name: 'nameCaption',
  attention: 'attentionCaption',
  careOf: 'careOfCaption',
  unknown: 'unknownCaption',
  signOff: 'otherRoleCaption',
  sender: 'otherRoleCaption',
  other: 'otherRoleCaption',
} as const satisfies Record<string, LabelEvidence>;

/** Each of these starts an address or a note of its own. */
const BLOCK_ROLES = ['finalRecipient', 'recipient', 'for', 'sender', 'other'] as const;

export type BlockRole = (typeof BLOCK_ROLES)[number];
export type CaptionRole = keyof typeof CAPTION_EVIDENCE | 'contact';

export interface CaptionedText {
  role: CaptionRole | null;
  /** Without the caption; empty when the caption is a heading for another line. */
  text: string;
}

/** Words that could also start a name or a sentence need punctuation, or the end of the line, after them. */
const STOP = '(?= ?[:;.]|$)';
/** A form's field number, and the first half of a double caption: "Absender / Shipper", "2 To (Receiver)". */
const START = '^(?:\\d\\.? )?(?:\\p{L}+ ?[/(] ?)?';
const SENDER_WORDS =
  'sender|shipper|absender|avs[aä]ndare|a[fv]sender|afzender|exp[eé]diteur|rem[ei]tente|mittente|nadawca';
const RECIPIENT_WORDS =
  'recipient|receiver|consignee|addressee|empf[aä]nger|mottagare|mottaker|modtager|geadresseerde|destinat(?:aire|ion|[aá]rio)|odbiorca';
const OTHER_ROLE_WORDS = 'driver|courier|prescriber|doctor|cashier|shopper|packer|author|agent|buyer|seller|signature';
/** What follows "TO" and "SHIP" in the carrier's data and in the notices on a bag or a box. */
const SENTENCE_WORDS =
  'date|ref|id|via|wt|weight|open|avoid|prevent|(?:re)?seal|reuse|recycle|return|order|schedule|track|learn|be';
const SIGN_OFFS =
  '(?:(?:with|much|lots of|many|best|kind|warm) )*(?:love|thanks|regards|wishes|compliments)|thank you|enjoy|your \\p{L}+(?=,)|best(?=,)|cheers|sincerely|yours|xo(?:xo)?';

/** Of two captions at one position, the earlier in this list applies. OCR confuses O with 0, and I with 1 and L. */
const CAPTION_SOURCES: [CaptionRole, string][] = [
  ['finalRecipient', '^u\\.?s\\.?p\\.?s\\.? ?del[i1l]very? ?t[o0]'],
  ['contact', `^contact(?: ?(?:name|person))?\\b|\\brequest(?:ed by|[eo]r)\\b`],
  ['other', '^(?:bill(?:ed)?|sold|invoice|remit|charge) ?t[o0]\\b|^(?:billing|invoice) ?address'],
  ['other', `^(?:${OTHER_ROLE_WORDS})${STOP}|^your (?:${OTHER_ROLE_WORDS})(?: (?:today|is|was))*\\b`],
  ['signOff', '\\b(?:call|ask|text|signed)(?= \\p{L}+ \\p{L}+$)'],
  ['sender', '^(?:(?:sh[i1l]p(?:ped)?|sent) ?fr[o0]m|sent ?by|retur[nm]s? ?(?:address|t[o0]|:)|pick ?up ?address)'],
  [
    'sender',
    `^if ?(?:undeliver|not deliver).*return(?: ?t[o0])?|^fr[o0]m ?/ ?de|^(?:fr[aå]n?|von|van|de|exp|abs)(?::|(?<=n)$)`,
  ],
  ['sender', `${START}(?:fr[o0]m${STOP}|(?:${SENDER_WORDS})(?: ?(?:address|name|details))?\\b)`],
  ['sender', `\\bfr[o0]m(?=:|$| \\D| \\d{7})`],
  ['signOff', `(?:^|(?<=\\p{L}{3}[!.] ))(?:${SIGN_OFFS})(?= ?[,!]|$| \\S+ \\S+$)|^[-~](?= ?\\p{L})`],
  ['other', '\\b\\p{L}{2,}ed ?by\\b|\\bby(?=[: ]|$)'],
  ['recipient', '^(?:sh[i1l]p(?:ped)? ?t[o0]|shipping ?address|deliver(?:y|ed)? ?(?:t[o0]|address)|send ?t[o0])'],
  // A cursive T reads as J or 7.
  ['recipient', '^(?:(?:till?|an|aan|para|[aà]):|[j7][o0][:.] |t[o0] ?/ ?[aà]\\b|t[o0][i1l][aà]$)'],
  ['recipient', `${START}(?:(?:t[o0]|sh[i1l]?[pf])${STOP}|(?:${RECIPIENT_WORDS})(?: ?(?:address|name|details))?\\b)`],
  ['recipient', `^(?:t[o0]|ship)(?= (?!(?:${SENTENCE_WORDS})\\b))|\\bt[o0](?= ?:)`],
  [
    'for',
    '\\b(?:(?:give|deliver|belongs|addressed|forward|hand)(?: this| it)? to|(?<!(?:cent(?:er|re)|institute|school|society|office) )for(?! the attention))\\b|^(?:dear|hi|hey|pour|für|voor|property of) |^(?:till|aan|para)$|^(?:happy birthday|congratulations)\\b',
  ],
  [
    'attention',
    '(?<!\\p{L})(?:attn|(?:for the )?attention(?: of)?|att(?=[.:])|f\\.?a\\.?o(?=[ .:])|t\\.a\\.v|z\\. ?hd?(?=[ .]))',
  ],
  ['careOf', '(?<!\\p{L})(?:c/[o0]|c ?[/|1il] ?[o0](?=[ .:])|(?:in )?care of)'],
  ['name', `\\b(?:name|customer|client|patient|resident|tenant|guest|student|employee|member|owner)(?= ?:)|^name\\b`],
  // Any other words before a colon. Two or more of them stay, as they could be a name themselves.
  ['unknown', '^[^\\s:\\d]+ ?:|:|^ref '],
];
const CAPTION_PATTERNS = CAPTION_SOURCES.map(([role, source]) => ({role, pattern: new RegExp(source, 'iu')}));

export function isBlockRole(role: CaptionRole | null): role is BlockRole {
  return BLOCK_ROLES.some(blockRole => blockRole === role);
}

/** Splits `text` at each caption: "From Leo for Ana" has a sender and an addressee. `role` is that of its start. */
export function splitAtCaptions(text: string, role: CaptionRole | null = null): CaptionedText[] {
  const captions = CAPTION_PATTERNS.flatMap(({role, pattern}) => {
    const match = pattern.exec(text);
    return match ? {role, start: match.index, end: match.index + match[0].length} : [];
  });
  const caption = minBy(captions, ({start}) => start);
  if (!caption) return [{role, text}];
  const before = text.slice(0, caption.start).replace(/[\s,;(-]+$/, '');
  const rest = text.slice(caption.end).replace(/^[\s:;.,!)-]+/, '');
  // In "From: Name: Leo Park" the outer caption stays, with no text.
  return [...(before || role ? [{role, text: before}] : []), ...splitAtCaptions(rest, caption.role)];
}
