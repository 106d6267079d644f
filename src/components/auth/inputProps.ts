export const EMAIL_INPUT_PROPS = {
  label: 'E-mail',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
