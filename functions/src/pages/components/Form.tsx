import {randomUUID} from 'node:crypto';
import type {ReactNode} from 'react';
import {SUBMISSION_ID_FIELD} from '../submission';

interface FormProps {
  submitLabel: string;
  variant?: 'primary' | 'secondary' | 'danger';
  children?: ReactNode;
}

/** Posts to the page's own URL, which holds the token. */
export function Form({submitLabel, variant = 'primary', children}: FormProps) {
  return (
    <form method="post">
      <input type="hidden" name={SUBMISSION_ID_FIELD} value={randomUUID()} />
      {children}
      <button className={`button ${variant}`}>{submitLabel}</button>
    </form>
  );
}
