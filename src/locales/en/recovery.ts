export const recovery = {
  support: "Can't get your codes? Write to us",
  password: {
    heading: 'Reset your password',
    description:
      "We'll send one code to your e-mail address, then one to your phone.",
    newHeading: 'Choose a new password',
    newDescription: "We'll sign you in here and sign out every other device.",
    restrictionTitle: 'A 24-hour safety pause',
    restrictionMessage:
      "For a day you can't add a recipient, view card details, change your contact details or close your account. Everything else works as usual.",
    submit: 'Save and sign in',
  },
  lostPhone: {
    heading: 'Lost your phone?',
    description:
      "We'll freeze your cards and sign out every device. You only need your password and a code that we e-mail you.",
    submit: 'Secure my account',
    secured: 'Your account is secured',
    securedDetail: 'Your cards are frozen and every device is signed out.',
    blockSim: 'Block your SIM',
    blockSimDetail: 'Ask your operator for a new SIM with the same number.',
    signIn: 'Then sign in again',
    signInDetail: 'Check your activity and unfreeze your cards.',
  },
};
