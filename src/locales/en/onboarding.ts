export const onboarding = {
  welcome: {
    openAccount: 'Open account',
    cardLabel: 'Virtual',
    cardHolder: 'Your name',
    slides: {
      account: {
        title: 'Your account and card, in\u00a0minutes',
        description:
          'An IBAN or UK account number. No credit check, no income condition.',
      },
      transfers: {
        title: 'Send money to anyone, near or far',
        description:
          'To a member, a bank, a phone or abroad. You see every fee before you pay.',
      },
      budget: {
        title: 'See your budget as\u00a0you\u00a0spend',
        description:
          'Each payment appears at once, sorted by category. No overdraft, no surprises.',
      },
    },
  },
  fields: {
    email: 'E-mail',
    phone: 'Mobile number',
    password: 'Password',
    referralCode: 'Referral code (optional)',
    firstName: 'First name',
    lastName: 'Last name',
    dateOfBirth: 'Date of birth',
    dateOfBirthPlaceholder: 'Choose a date',
    line1: 'Street and number',
    line2: 'Flat, building (optional)',
    postalCode: 'Postcode',
    city: 'City',
    documentCountry: 'Issuing country',
  },
  country: {
    heading: 'Where do you live?',
    description: 'This sets the currency of your account.',
    label: 'Country of residence',
    eurHint: 'You get an account in euros, with an IBAN.',
    gbpHint:
      'You get an account in pounds, with a sort code and account number.',
  },
  details: {
    heading: 'Create your login',
    description: "We'll check your number and your e-mail with one code each.",
    passwordHint: 'At least 8 characters',
    addReferralCode: 'Add a referral code',
    termsNotice: 'By continuing, you accept the',
    termsLink: 'terms of use',
  },
  signIn: {
    heading: 'Welcome back',
    description: 'Sign in to your Florin account.',
    submit: 'Sign in',
    forgotPassword: 'Forgot your password?',
    lostPhone: 'Lost your phone?',
    reasons: {
      revoked: 'This phone has been signed out. Sign in again to continue.',
      forgotCode: 'Sign in to choose a new code.',
      tooManyAttempts:
        'We signed you out after 10 wrong codes. Sign in to choose a new one.',
    },
  },
  otp: {
    heading: { sms: 'Check your phone', email: 'Check your e-mail' },
    description: 'Enter the 6-digit code for {{destination}}.',
    label: { sms: 'SMS code', email: 'E-mail code' },
    step: 'Code {{step}} of {{stepCount}}',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{time}}',
    resent: 'New code sent',
    edit: { sms: 'Change number', email: 'Change e-mail address' },
    sendCode: 'Send code',
    restart: 'Start again',
  },
  identity: {
    checklist: {
      details: 'Your details',
      documentPhoto: 'Photo of your ID',
      selfie: 'Selfie',
      review: 'Review',
    },
    intro: {
      title: "Let's check it's you",
      description:
        'The law requires it before we open your account. It takes about 3 minutes.',
      hints: {
        details: 'Name, date of birth and address',
        documentPhoto: 'Passport, ID card or residence permit',
        selfie: 'To match you to your ID',
      },
      start: 'Start',
    },
    name: {
      heading: 'About you',
      description: 'Enter these exactly as they appear on your ID.',
    },
    address: {
      heading: 'Your home address',
      description: 'Country: {{country}}',
    },
    document: {
      heading: 'Choose your ID',
      description: 'It must be valid and issued where you live.',
      types: {
        passport: 'Passport',
        id_card: 'ID card',
        residence_permit: 'Residence permit',
      },
    },
    documentPhoto: {
      heading: 'Photograph your ID',
      description: 'Fit the side with your picture in the frame.',
      review:
        'Make sure that all four corners are visible and every word is sharp.',
      submit: 'Use this photo',
    },
    selfie: {
      heading: 'Take a selfie',
      description: 'Look straight ahead, with your face in the oval.',
      review: 'Make sure that your whole face is well lit.',
      submit: 'Send for review',
    },
    photo: {
      capture: 'Take photo',
      pick: 'Choose from library',
      retake: 'Retake',
      reviewHeading: 'Check your photo',
      failed: "We couldn't get the photo. Try again.",
      deniedTitle: 'Camera access is off',
      deniedMessage:
        "Choose a photo from your library, or allow the camera in your phone's settings.",
    },
    leave: {
      title: 'Leave the identity check?',
      message: "What you've entered so far won't be saved.",
      confirm: 'Leave',
    },
    pending: {
      title: 'Checking your identity',
      description:
        'This usually takes a few minutes.\nWe will let you know when it is done.',
      inProgress: 'In progress',
      notifyMe: 'Notify me',
      notificationsOn: "We'll notify you as soon as it's done.",
      notificationsOff: "Notifications are off. We'll send you an e-mail.",
    },
    approved: {
      title: 'Welcome to Florin, {{name}}',
      EUR: 'Your IBAN and virtual card are ready. One last step: protect them with a code.',
      GBP: 'Your account number and virtual card are ready. One last step: protect them with a code.',
      setCode: 'Set my code',
    },
    rejected: {
      title: "We couldn't confirm your identity",
      reasons: {
        document_unreadable: "We couldn't read your ID.",
        document_expired: 'Your ID has expired.',
        document_not_accepted: "We can't accept this document.",
        selfie_mismatch: "We couldn't match your selfie to your ID.",
        details_mismatch: "Your name or date of birth doesn't match your ID.",
      },
      advice: {
        document_unreadable:
          'Photograph it flat, in good light and without glare.',
        document_expired: 'Use one that is still valid.',
        document_not_accepted:
          'Use a passport, ID card or residence permit from the country where you live.',
        selfie_mismatch: 'Face the camera, without a hat or sunglasses.',
        details_mismatch: 'Enter them exactly as printed.',
      },
      triesLeft_one: 'You have {{count}} try left.',
      triesLeft_other: 'You have {{count}} tries left.',
      retry: 'Try again',
      contactSupport: 'Contact support',
    },
  },
  menu: {
    title: 'More options',
    signOut: 'Sign out',
    signOutHint: 'Sign in later to carry on',
    requestDeletion: 'Request data deletion',
  },
};
