import { SHORTEST_PASSWORD } from '@shikena/domain/credentials';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { usePrivateScreen } from '../../hooks/usePrivateScreen';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';

type FormFieldProps<Typed extends FieldValues, Parsed> = FieldProps & {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
};

/** A `Field` whose text and error belong to a form made by `useSchemaForm`. */
export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...field
}: FormFieldProps<Typed, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  // Passing through an empty field is no mistake until the form is sent.
  const checkIfTyped = value ? onBlur : undefined;
  return (
    <Field ref={ref} value={value} onChangeText={onChange} onBlur={checkIfTyped} error={error?.message} {...field} />
  );
}

export function EmailField<Typed extends FieldValues, Parsed>(
  props: Omit<FormFieldProps<Typed, Parsed>, 'label'>,
): ReactNode {
  return <FormField label="Email" inputMode="email" autoComplete="email" autoCapitalize="none" {...props} />;
}

export function PasswordField<Typed extends FieldValues, Parsed>(props: FormFieldProps<Typed, Parsed>): ReactNode {
  usePrivateScreen();
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoComplete="current-password"
      autoCapitalize="none"
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          ink="muted"
          label={`${shown ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField<Typed extends FieldValues, Parsed>(props: FormFieldProps<Typed, Parsed>): ReactNode {
  return <PasswordField autoComplete="new-password" hint={`At least ${SHORTEST_PASSWORD} characters`} {...props} />;
}

/** Makes the keyboard's Enter key move on to the next field. */
export function leadsTo(focusNext: () => void): Partial<FieldProps> {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNext };
}
