import { useId, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

type Props<Typed extends FieldValues, Parsed> = {
  control: Control<Typed, unknown, Parsed>;
  name: Path<Typed>;
  label: string;
  type?: 'password' | 'search';
  inputMode?: 'email';
  autoComplete?: string;
  autoFocus?: boolean;
  readOnly?: boolean;
  /** Makes it a box of this many lines. */
  rows?: number;
  /** Sits beside the box. */
  children?: ReactNode;
};

export function FormField<Typed extends FieldValues, Parsed>(props: Props<Typed, Parsed>): ReactNode {
  const { control, name, label, children, ...attributes } = props;
  const { field, fieldState, formState } = useController({ control, name });
  const id = useId();
  // An error that appeared on leaving the field would move the button that is being pressed.
  const objection = formState.isSubmitted ? fieldState.error?.message : undefined;
  const Box = attributes.rows ? 'textarea' : 'input';
  return (
    <div className="grid gap-1.5">
      <label htmlFor={id} className="text-label">
        {label}
      </label>
      <div className="flex gap-2">
        <Box
          autoComplete="off"
          {...attributes}
          {...field}
          id={id}
          aria-invalid={Boolean(objection)}
          aria-describedby={objection && `${id}-objection`}
          className="min-h-target w-full rounded-control border border-inputEdge bg-solid px-4 py-2.5 -outline-offset-1 read-only:bg-wash-muted aria-invalid:border-fill-danger aria-invalid:outline-fill-danger"
        />
        {children}
      </div>
      {objection && (
        <p id={`${id}-objection`} role="alert" className="text-caption text-ink-danger">
          {objection}
        </p>
      )}
    </div>
  );
}
