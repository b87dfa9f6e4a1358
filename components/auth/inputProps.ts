export const EMAIL_INPUT_PROPS = {
  label: 'E-mail address',
  icon: 'mail-outline',
  keyboardType: 'email-address',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const PASSWORD_INPUT_PROPS = {
  label: 'Password',
  icon: 'lock-closed-outline',
  isPassword: true,
  autoComplete: 'current-password',
} as const;

/** Keeps the keyboard open while the focus moves on. */
export const NEXT_FIELD_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } as const;
