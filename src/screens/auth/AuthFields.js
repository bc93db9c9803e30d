import {PasswordField, TextField} from '../../components';
import {MIN_PASSWORD_LENGTH} from '../../constants/limits';
import {authStrings as strings} from '../../constants/strings/auth';

const emailInputProps = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export function LoginField(fieldProps) {
  return (
    <TextField
      name="login"
      label={strings.login}
      autoComplete="username"
      {...emailInputProps}
      {...fieldProps}
    />
  );
}

export function EmailField(fieldProps) {
  return (
    <TextField
      name="email"
      label={strings.email}
      autoComplete="email"
      {...emailInputProps}
      {...fieldProps}
    />
  );
}

export function NameField(fieldProps) {
  return (
    <TextField
      name="name"
      label={strings.name}
      hint={strings.nameHint}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function CodeField(fieldProps) {
  return (
    <TextField
      name="code"
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

/** The last field of its form: the done key submits. */
export function NewPasswordField({form, ...fieldProps}) {
  return (
    <PasswordField
      form={form}
      name="password"
      label={strings.password}
      hint={strings.passwordHint(MIN_PASSWORD_LENGTH)}
      isNew
      onSubmit={form.submit}
      {...fieldProps}
    />
  );
}
