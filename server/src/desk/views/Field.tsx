/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Child, JSX } from 'hono/jsx';

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  error?: string;
  /** Draws the input, given the attributes that tie it to its label, hint and error. */
  control(attributes: JSX.HTMLAttributes & { name: string }): Child;
}

export function Field({ name, label, hint, error, control }: FieldProps) {
  const note = error ?? hint;
  const noteId = `${name}-note`;
  return (
    <div class="field">
      <label for={name}>{label}</label>
      {control({
        id: name,
        name,
        autofocus: Boolean(error),
        'aria-invalid': error ? 'true' : undefined,
        'aria-describedby': note && noteId,
      })}
      {note && (
        <p id={noteId} class={error ? 'error' : 'muted'}>
          {note}
        </p>
      )}
    </div>
  );
}
