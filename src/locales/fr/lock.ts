import type { lock as english } from '../en/lock';

export const lock: typeof english = {
  enterCode: 'Saisissez votre code',
  useCode: 'Utiliser mon code',
  restrictedUntil: '{{message}}. De nouveau disponible le {{time}}.',
  unlockPrompt: 'Déverrouiller Florin',
  unlockWith: {
    face: 'Déverrouiller avec le visage',
    fingerprint: 'Déverrouiller avec l’empreinte',
    generic: 'Déverrouiller par biométrie',
  },
  wrongCode_one: 'Code incorrect. Il reste {{count}} essai.',
  wrongCode_other: 'Code incorrect. Il reste {{count}} essais.',
  signOutWarning_one:
    'Dernier essai. Un code incorrect vous déconnecte et efface vos données de ce téléphone.',
  signOutWarning_other: 'Il reste {{count}} essais avant la déconnexion.',
  lockout: {
    title: 'Trop de codes incorrects',
    message:
      'Pour protéger votre argent, Florin est verrouillé pendant 15\u00a0minutes.',
    countdown: 'Réessayez dans',
  },
  forgot: {
    link: 'Code oublié\u00a0?',
    title: 'Choisir un nouveau code',
    message:
      'Reconnectez-vous avec votre mot de passe, puis choisissez un nouveau code. Votre argent et vos cartes ne changent pas.',
    confirm: 'Me reconnecter',
  },
  newCode: {
    title: 'Choisissez un code',
    description: 'Ses 6 chiffres ouvrent Florin et confirment vos paiements.',
    repeatTitle: 'Répétez votre code',
    repeatDescription: 'Saisissez à nouveau les mêmes 6 chiffres.',
    guessable: 'Ce code est trop facile à deviner.',
    mismatch: 'Les codes sont différents. Choisissez à nouveau votre code.',
    saving: 'Enregistrement du code',
    failed: 'Code non enregistré',
  },
  biometricOffer: {
    description:
      'Ouvrez Florin et confirmez vos paiements sans rien saisir. Votre code reste valable.',
    accept: 'Activer',
    failed:
      'Échec de l’activation. Réessayez, ou activez-la plus tard dans les réglages.',
    decline: 'Plus tard',
  },
  settings: {
    title: 'Verrouillage',
    changeCode: 'Changer de code',
    changeCodeHint: 'Ouvre Florin et confirme les paiements',
    biometricsHint: 'Confirme aussi les paiements',
    enableBiometricsReason: 'Activer la biométrie',
    disableBiometricsReason: 'Désactiver la biométrie',
    autoLock: 'Verrouillage automatique',
    autoLockHint:
      'Florin se verrouille quand vous le quittez pendant cette durée, et après 5\u00a0minutes sans activité.',
    autoLockOptions: {
      '0s': 'Immédiatement',
      '30s': 'Après 30 secondes',
      '60s': 'Après 1 minute',
      '300s': 'Après 5 minutes',
    },
  },
  changeCode: {
    currentTitle: 'Saisissez votre code actuel',
    done: 'Votre code a été changé',
  },
};
