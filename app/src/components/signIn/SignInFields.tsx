import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Field, IconButton } from '@/components/ui';
import type { SignInState } from '@/hooks/useSignIn';
import { wordsOf } from '@/i18n';

const t = wordsOf('account');

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;
const MOVES_ON = { ...AS_TYPED, enterKeyHint: 'next', submitBehavior: 'submit' } as const;

interface Props {
  state: SignInState;
  askForServer?: boolean;
}

export function SignInFields({ state: { field, submit }, askForServer }: Props) {
  const companyCode = useRef<TextInput>(null);
  const username = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  const [revealed, setRevealed] = useState(false);
  return (
    <>
      {askForServer && (
        <Field
          {...field('serverUrl')}
          {...MOVES_ON}
          inputMode="url"
          onSubmitEditing={() => companyCode.current?.focus()}
        />
      )}
      <Field
        {...field('companyCode')}
        {...MOVES_ON}
        ref={companyCode}
        onSubmitEditing={() => username.current?.focus()}
      />
      <Field
        {...field('username')}
        {...MOVES_ON}
        ref={username}
        autoComplete="username"
        onSubmitEditing={() => password.current?.focus()}
      />
      <Field
        {...field('password')}
        {...AS_TYPED}
        ref={password}
        secureTextEntry={!revealed}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
        trailing={
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            color="muted"
            label={t(revealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
    </>
  );
}
