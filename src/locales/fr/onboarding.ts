import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  welcome: {
    openAccount: 'Ouvrir un compte',
    cardLabel: 'Virtuelle',
    cardHolder: 'Votre nom',
    slides: {
      account: {
        title: 'Un compte et une carte en quelques minutes',
        description:
          'Un IBAN ou un compte britannique. Sans enquête de crédit ni condition de revenus.',
      },
      transfers: {
        title: 'Envoyez de l’argent, ici ou ailleurs',
        description:
          'À un membre, une banque, un mobile ou à l’étranger. Les frais s’affichent avant de payer.',
      },
      budget: {
        title: 'Suivez votre budget en temps réel',
        description:
          'Chaque paiement apparaît aussitôt, classé par catégorie. Ni découvert, ni surprise.',
      },
    },
  },
  fields: {
    email: 'E-mail',
    phone: 'Numéro de mobile',
    password: 'Mot de passe',
    referralCode: 'Code de parrainage (facultatif)',
    firstName: 'Prénom',
    lastName: 'Nom',
    dateOfBirth: 'Date de naissance',
    dateOfBirthPlaceholder: 'Choisir une date',
    line1: 'Numéro et rue',
    line2: 'Appartement, bâtiment (facultatif)',
    postalCode: 'Code postal',
    city: 'Ville',
    documentCountry: 'Pays de délivrance',
  },
  country: {
    heading: 'Où habitez-vous\u00a0?',
    description: 'Cela détermine la devise de votre compte.',
    label: 'Pays de résidence',
    eurHint: 'Vous aurez un compte en euros, avec un IBAN.',
    gbpHint:
      'Vous aurez un compte en livres, avec un sort code et un numéro de compte.',
  },
  details: {
    heading: 'Vos identifiants',
    description: 'Nous enverrons un code par SMS, puis un par e-mail.',
    passwordHint: 'Au moins 8 caractères',
    addReferralCode: 'Ajouter un code de parrainage',
    termsNotice: 'En continuant, vous acceptez les',
    termsLink: 'conditions d’utilisation',
  },
  signIn: {
    heading: 'Bon retour',
    description: 'Connectez-vous à votre compte Florin.',
    submit: 'Se connecter',
    forgotPassword: 'Mot de passe oublié\u00a0?',
    lostPhone: 'Téléphone perdu\u00a0?',
    reasons: {
      revoked:
        'Ce téléphone a été déconnecté. Reconnectez-vous pour continuer.',
      forgotCode: 'Connectez-vous pour choisir un nouveau code.',
      tooManyAttempts:
        'Votre session a pris fin après 10 codes incorrects. Connectez-vous pour en choisir un nouveau.',
    },
  },
  otp: {
    heading: { sms: 'Consultez vos SMS', email: 'Consultez vos e-mails' },
    description: 'Saisissez le code à 6 chiffres pour {{destination}}.',
    label: { sms: 'Code SMS', email: 'Code e-mail' },
    step: 'Code {{step}} sur {{stepCount}}',
    resend: 'Renvoyer un code',
    resendIn: 'Renvoyer un code dans {{time}}',
    resent: 'Nouveau code envoyé',
    edit: { sms: 'Changer de numéro', email: 'Changer d’adresse e-mail' },
    sendCode: 'Envoyer le code',
    restart: 'Recommencer',
  },
  identity: {
    checklist: {
      details: 'Vos informations',
      documentPhoto: 'Votre pièce d’identité',
      selfie: 'Selfie',
      review: 'Vérification',
    },
    intro: {
      title: 'Vérifions votre identité',
      description:
        'La loi l’exige avant l’ouverture de votre compte. Comptez environ 3\u00a0minutes.',
      hints: {
        details: 'Nom, date de naissance et adresse',
        documentPhoto: 'Passeport, carte ou titre de séjour',
        selfie: 'Pour le comparer à votre pièce',
      },
      start: 'Commencer',
    },
    name: {
      heading: 'À propos de vous',
      description: 'Exactement comme sur votre pièce d’identité.',
    },
    address: {
      heading: 'Votre adresse',
      description: 'Pays\u00a0: {{country}}',
    },
    document: {
      heading: 'Choisissez une pièce',
      description: 'Valide et délivrée là où vous vivez.',
      types: {
        passport: 'Passeport',
        id_card: 'Carte d’identité',
        residence_permit: 'Titre de séjour',
      },
    },
    documentPhoto: {
      heading: 'Photo de votre pièce',
      description: 'Cadrez la face où figure votre photo.',
      review: 'Les quatre coins sont visibles et chaque mot est net.',
      submit: 'Utiliser cette photo',
    },
    selfie: {
      heading: 'Prenez un selfie',
      description: 'Regardez l’objectif, le visage dans l’ovale.',
      review: 'Votre visage est entièrement visible et bien éclairé.',
      submit: 'Envoyer pour vérification',
    },
    photo: {
      capture: 'Prendre la photo',
      pick: 'Choisir dans la galerie',
      retake: 'Reprendre',
      reviewHeading: 'Vérifiez la photo',
      failed: 'Impossible d’obtenir la photo. Réessayez.',
      deniedTitle: 'Appareil photo désactivé',
      deniedMessage:
        'Choisissez une photo dans votre galerie, ou autorisez l’appareil photo dans les réglages.',
    },
    leave: {
      title: 'Quitter la vérification\u00a0?',
      message: 'Ce que vous avez saisi ne sera pas enregistré.',
      confirm: 'Quitter',
    },
    pending: {
      title: 'Vérification en cours',
      description: 'Cela prend quelques minutes.\nNous vous préviendrons.',
      inProgress: 'En cours',
      notifyMe: 'Me prévenir',
      notificationsOn: 'Vous recevrez une notification dès la fin.',
      notificationsOff:
        'Les notifications sont désactivées. Vous recevrez un e-mail.',
    },
    approved: {
      title: 'Bienvenue chez Florin, {{name}}',
      EUR: 'Votre IBAN et votre carte virtuelle sont prêts. Dernière étape\u00a0: les protéger par un code.',
      GBP: 'Votre numéro de compte et votre carte virtuelle sont prêts. Dernière étape\u00a0: les protéger par un code.',
      setCode: 'Choisir mon code',
    },
    rejected: {
      title: 'Identité non confirmée',
      reasons: {
        document_unreadable: 'Votre pièce est illisible.',
        document_expired: 'Votre pièce a expiré.',
        document_not_accepted: 'Ce document n’est pas accepté.',
        selfie_mismatch: 'Votre selfie ne correspond pas à votre pièce.',
        details_mismatch:
          'Votre nom ou votre date de naissance diffère de votre pièce.',
      },
      advice: {
        document_unreadable:
          'Photographiez-la à plat, bien éclairée et sans reflet.',
        document_expired: 'Utilisez-en une en cours de validité.',
        document_not_accepted:
          'Utilisez un passeport, une carte d’identité ou un titre de séjour de votre pays de résidence.',
        selfie_mismatch:
          'Regardez l’objectif, sans chapeau ni lunettes de soleil.',
        details_mismatch: 'Saisissez-les à l’identique.',
      },
      triesLeft_one: 'Il vous reste {{count}} essai.',
      triesLeft_other: 'Il vous reste {{count}} essais.',
      retry: 'Réessayer',
      contactSupport: 'Contacter l’assistance',
    },
  },
  menu: {
    title: 'Plus d’options',
    signOut: 'Se déconnecter',
    signOutHint: 'Reconnectez-vous plus tard pour continuer',
    requestDeletion: 'Supprimer mes données',
  },
};
