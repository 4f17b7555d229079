export const profile = {
  details: {
    title: 'Personal details',
    memberSince: 'Member since {{date}}',
    contact: 'Contact',
    address: 'Home address',
    restricted:
      'You reset your password recently. For your safety, you can change these again from {{time}}.',
    identity: 'Identity',
    verified: 'Verified',
    residence: 'Country of residence',
    identityNote:
      'Your name, date of birth and country come from your identity document. To correct them, get in touch.',
    contactSupport: 'Contact support',
  },
  email: {
    heading: 'Your new e-mail address',
    description:
      "It replaces {{current}}. We'll send a code to check that it's yours.",
    reason: 'Change your e-mail address',
    changed: 'E-mail address changed',
    changedDetail:
      "Use it the next time you sign in. We've told your previous address.",
  },
  phone: {
    heading: 'Your new mobile number',
    description:
      "It replaces {{current}}. We'll send a code to check that it's yours.",
    reason: 'Change your mobile number',
    changed: 'Mobile number changed',
    changedDetail:
      'Your codes now go to this number, and other members can pay you with it.',
  },
  address: {
    heading: 'Your home address',
    description: 'If you move to another country, contact support first.',
    reason: 'Change your home address',
    changed: 'Address saved',
  },
  password: {
    heading: 'Change your password',
    description: "We'll sign out your other devices.",
    current: 'Current password',
    new: 'New password',
    hint: "At least 8 characters that you don't use anywhere else",
    forgotten:
      'Forgotten your current password? Sign out, then choose “Forgot your password?”.',
    submit: 'Change password',
    changed: 'Password changed',
    changedDetail: 'Only this phone is still signed in.',
  },
  devices: {
    title: 'Devices',
    current: 'This phone',
    others: 'Other devices',
    unnamed: 'Unknown device',
    activeNow: 'Active now',
    lastActive: 'Last used: {{time}}',
    noOthers: 'No other device is signed in',
    noOthersDetail: "We'll e-mail you if a new one signs in.",
    unknownTitle: "Don't recognise a device?",
    unknownMessage: 'Changing your password signs out every other device.',
    confirmTitle: 'Sign out {{name}}?',
    confirmMessage:
      'It has been signed in since {{date}}. It will lose access to your account at once.',
    signOut: 'Sign out this device',
    reason: 'Sign out {{name}}',
    signedOut: '{{name}} is signed out',
  },
};
