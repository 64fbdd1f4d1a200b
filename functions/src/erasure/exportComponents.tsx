import {listPersonalFields, type FieldRule, type FieldRules} from '@postnook/domain/erasure/fieldRules';
import {upperFirst} from 'es-toolkit';
import {formatInTimeZone} from 'date-fns-tz';
import {Fragment} from 'react';

/** A row with an empty value is left out. */
export type DetailRow = [label: string, value: string | null | undefined | false];

export function formatTime(time: number | null, timeZone: string): string | null {
  return time === null ? null : formatInTimeZone(time, timeZone, 'd MMM yyyy, H:mm');
}

/** Writes a stored code as words: `picked_up` is "Picked up". */
export function formatCodeAsWords(code: string): string {
  return upperFirst(code.replaceAll('_', ' ').replace('email', 'e-mail'));
}

/** Returns a row for each field that an erasure would reset, so that the export and the erasure agree. */
export function listPersonalRows<Document>(document: Document, rules: FieldRules<Document>, timeZone: string) {
  return listPersonalFields(rules).flatMap((name): DetailRow[] => {
    const rule: FieldRule = rules[name];
    const value: unknown = document[name];
    if (rule.kind === 'kept' || rule.kind === 'media' || rule.label === null || !value) return [];
    if (rule.kind === 'time') return [[rule.label, formatTime(Number(value), timeZone)]];
    return [[rule.label, value === true ? 'Yes' : [value].flat().join(', ')]];
  });
}

export function Details({rows}: {rows: DetailRow[]}) {
  return (
    <dl>
      {rows.map(
        ([label, value], index) =>
          value && (
            <Fragment key={index}>
              <dt>{label}</dt>
              <dd>{value}</dd>
            </Fragment>
          ),
      )}
    </dl>
  );
}

export function Timeline({lines, timeZone}: {lines: {at: number; text: string}[]; timeZone: string}) {
  return (
    <ol>
      {lines.map(({at, text}, index) => (
        <li key={index}>
          <small>{formatTime(at, timeZone)}</small>
          {text}
        </li>
      ))}
    </ol>
  );
}
