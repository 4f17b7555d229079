import type { recovery as english } from '../en/recovery';

export const recovery: typeof english = {
  support: 'Pas de code\u00a0? Écrivez-nous',
  password: {
    heading: 'Mot de passe oublié',
    description: 'Nous vous enverrons un code par e-mail, puis un par SMS.',
    newHeading: 'Choisissez un mot de passe',
    newDescription: 'Tous vos autres appareils seront déconnectés.',
    restrictionTitle: '24 heures de pause de sécurité',
    restrictionMessage:
      'Pendant un jour, vous ne pourrez pas ajouter de bénéficiaire, afficher une carte, modifier vos coordonnées ni clôturer le compte.',
    submit: 'Valider et me connecter',
  },
  lostPhone: {
    heading: 'Téléphone perdu\u00a0?',
    description:
      'Nous gèlerons vos cartes et déconnecterons tous vos appareils. Votre mot de passe et un code reçu par e-mail suffisent.',
    submit: 'Sécuriser mon compte',
    secured: 'Compte sécurisé',
    securedDetail: 'Vos cartes sont gelées et vos appareils déconnectés.',
    blockSim: 'Bloquez votre SIM',
    blockSimDetail: 'Demandez-en une nouvelle, avec le même numéro.',
    signIn: 'Reconnectez-vous',
    signInDetail: 'Vérifiez votre activité et dégelez vos cartes.',
  },
};
