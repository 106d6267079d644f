import { LIMITS } from '@lidmark/domain';

export const EMAIL_INPUT_PROPS = {
  label: 'E-mail',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const NEW_PASSWORD_INPUT_PROPS = {
  label: 'New password',
  hint: `At least ${LIMITS.minPasswordLength} characters. A few words together work well.`,
  autoComplete: 'new-password',
  passwordRules: `minlength: ${LIMITS.minPasswordLength}; maxlength: ${LIMITS.maxPasswordLength};`,
  enterKeyHint: 'done',
} as const;
