export const lock = {
  enterCode: 'Enter your code',
  useCode: 'Use my code',
  restrictedUntil: '{{message}}. Available again on {{time}}.',
  unlockPrompt: 'Unlock Florin',
  unlockWith: {
    face: 'Unlock with your face',
    fingerprint: 'Unlock with your fingerprint',
    generic: 'Unlock with biometrics',
  },
  wrongCode_one: 'Wrong code. {{count}} try left.',
  wrongCode_other: 'Wrong code. {{count}} tries left.',
  signOutWarning_one:
    'Last try. A wrong code signs you out and erases your data from this phone.',
  signOutWarning_other: '{{count}} tries left before you are signed out.',
  lockout: {
    title: 'Too many wrong codes',
    message: 'To protect your money, Florin is locked for 15\u00a0minutes.',
    countdown: 'Try again in',
  },
  forgot: {
    link: 'Forgot your code?',
    title: 'Choose a new code',
    message:
      'Sign in again with your password, then choose a new code. Your money and cards are not affected.',
    confirm: 'Sign in again',
  },
  newCode: {
    title: 'Choose a 6-digit code',
    description: 'It unlocks Florin and confirms your payments.',
    repeatTitle: 'Repeat your code',
    repeatDescription: 'Enter the same 6 digits once more.',
    guessable: 'That code is too easy to guess. Choose another.',
    mismatch: "The codes didn't match. Choose your code again.",
    saving: 'Saving your code',
    failed: "We couldn't save your code",
  },
  biometricOffer: {
    description:
      'Open Florin and confirm payments without typing. Your code always works too.',
    accept: 'Turn on',
    failed: "That didn't work. Try again, or turn it on later in Settings.",
    decline: 'Not now',
  },
  settings: {
    title: 'App lock',
    changeCode: 'Change code',
    changeCodeHint: 'Unlocks Florin and confirms payments',
    biometricsHint: 'Also confirms payments',
    enableBiometricsReason: 'Turn on biometrics',
    disableBiometricsReason: 'Turn off biometrics',
    autoLock: 'Auto-lock',
    autoLockHint:
      'Florin locks when you leave it for this long, and after 5 minutes without use.',
    autoLockOptions: {
      '0s': 'Immediately',
      '30s': 'After 30 seconds',
      '60s': 'After 1 minute',
      '300s': 'After 5 minutes',
    },
  },
  changeCode: {
    currentTitle: 'Enter your current code',
    done: 'Your code has been changed',
  },
};
