import { formatCount } from './formatCount';

export const lockText = {
  instruction: 'Enter your password to continue',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  unlock: 'Unlock',
  useBiometrics: 'Use biometrics',
  biometricsPrompt: 'Unlock Rowpad',
  passwordMissing: 'Enter your password',
  wrongPassword: (triesLeft: number) =>
    `Wrong password. ${formatCount(triesLeft, 'try', 'tries')} left`,
  blocked: 'Too many tries',
  blockedCountdown: (countdown: string) => `Try again in ${countdown}`,
  checkFailed: 'The password could not be checked. Restart the phone and try again.',
};
