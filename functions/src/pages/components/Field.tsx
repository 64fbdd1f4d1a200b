import type {InputHTMLAttributes} from 'react';

interface FieldProps extends InputHTMLAttributes<HTMLElement> {
  name: string;
  label: string;
  hint: string;
  error: string | undefined;
  isMultiline?: boolean;
}

export function Field({label, hint, error, isMultiline = false, ...attributes}: FieldProps) {
  const {name} = attributes;
  const messageId = `${name}-message`;
  const controlAttributes = {...attributes, id: name, 'aria-describedby': messageId, 'aria-invalid': Boolean(error)};
  return (
    <div className="field">
      <label htmlFor={name}>{label}</label>
      {isMultiline ? <textarea rows={4} {...controlAttributes} /> : <input {...controlAttributes} />}
      <small id={messageId} role={error ? 'alert' : undefined}>
        {error ?? hint}
      </small>
    </div>
  );
}
