import { MAX_LABEL_CHARS } from '@field-service/domain';
import type { ComponentProps } from 'react';
import { Field } from '@/components/ui';

/** For the name of whoever signs or agrees. */
export function NameField(props: ComponentProps<typeof Field>) {
  return (
    <Field
      maxLength={MAX_LABEL_CHARS}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  );
}
