import { Field, type FieldProps } from './Field';

export function TextArea(props: Omit<FieldProps, 'multiline' | 'prefix'>) {
  return <Field {...props} multiline />;
}
