/** `finalRecipient` marks the addressee on a label whose "ship to" is the post office that delivers the last leg. */
export type MarkerRole = 'finalRecipient' | 'recipient' | 'sender';

/** Wording that introduces an address, such as "SHIP TO:", and the text after it on the same line. */
export interface Marker {
  role: MarkerRole;
  remainder: string;
}

/** Patterns that are markers wherever a line starts with them. */
const DISTINCT_MARKERS: [MarkerRole, RegExp][] = [
  ['finalRecipient', /^U\.?S\.?P\.?S\.? ?DEL[I1L]VER(Y)? ?T[O0]/i],
  [
    'sender',
    /^((SH[I1L]P(PED)?|SENT) ?FR[O0]M|SENT ?BY|RETUR[NM]S? ?(ADDRESS|T[O0]|:)|IF ?UNDELIVER\w+.*RETURN ?T[O0])/i,
  ],
  ['sender', /^(FR[O0]M ?\/ ?DE|PICK ?UP ?ADDRESS|(FR[AÅ]N?|VON|VAN|DE):)/i],
  // A cursive T reads as J or 7.
  ['recipient', /^((TILL?|AN|AAN|PARA):|[J7][O0][:.] )/i],
  [
    'recipient',
    /^(SH[I1L]P(PED)? ?T[O0]|SHIPPING ?ADDRESS|DELIVER(Y)? ?(T[O0]|ADDRESS)|SEND ?T[O0]|T[O0] ?\/ ?[AÀ]\b|T[O0][I1L][AÀ]$)/i,
  ],
];

const SENDER_WORDS =
  'FR[O0]M|SENDER|SHIPPER|ABSENDER|AVS[AÄ]NDARE|A[FV]SENDER|AFZENDER|EXP[EÉ]DITEUR|REM[EI]TENTE|MITTENTE';
const RECIPIENT_WORDS =
  'T[O0]|SH[I1L]P|RECIPIENT|RECEIVER|CONSIGNEE|ADDRESSEE|EMPF[AÄ]NGER|MOTTAGARE|MOTTAKER|GEADRESSEERDE|DESTINAT(?:AIRE|ARIO)';

/** What follows "TO" and "SHIP" in the carrier's data and in the notices on a bag or a box. */
const SENTENCE_WORDS =
  'DATE|REF|ID|VIA|WT|WEIGHT|OPEN|AVOID|PREVENT|SEAL|RESEAL|REUSE|RECYCLE|RETURN|ORDER|SCHEDULE|TRACK|LEARN|BE';

/** The first half of a bilingual marker: "Absender / Shipper". */
const TRANSLATION = '(\\p{L}+ ?/ ?)?';

/** Words that could also start a name or a sentence, so they need punctuation or a space after them. */
const WORD_MARKERS: [MarkerRole, RegExp][] = [
  ['sender', new RegExp(`^${TRANSLATION}(${SENDER_WORDS})(?= ?[:;.]|$)|^FR[O0]M(?= (\\D|\\d{7}))`, 'iu')],
  [
    'recipient',
    new RegExp(`^${TRANSLATION}(${RECIPIENT_WORDS})(?= ?[:;.]|$)|^(T[O0]|SHIP)(?= (?!(${SENTENCE_WORDS})\\b))`, 'iu'),
  ],
];

export function parseMarker(text: string): Marker | null {
  for (const [role, pattern] of [...DISTINCT_MARKERS, ...WORD_MARKERS]) {
    if (pattern.test(text)) return {role, remainder: text.replace(pattern, '').replace(/^[\s:;.,-]+/, '')};
  }
  return null;
}
