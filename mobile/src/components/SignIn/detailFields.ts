import type { FieldProps } from '../Common/Field';

export const FULL_NAME_FIELD: FieldProps = { label: 'Full name', autoComplete: 'name', autoCapitalize: 'words' };
export const OWN_PHONE_FIELD: FieldProps = { label: 'Phone number', autoComplete: 'tel', inputMode: 'tel' };
