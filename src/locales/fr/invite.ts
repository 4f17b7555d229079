import type { invite as english } from '../en/invite';

export const invite: typeof english = {
  title: 'Inviter des proches',
  headline: '{{months}} mois de Premium par proche invité',
  copyCode: 'Copier votre code, {{code}}',
  share: 'Partager mon code',
  shareMessage:
    'J’utilise Florin, un compte et une carte gratuits qui s’ouvrent en quelques minutes. Inscris-toi avec mon code\u00a0: {{code}}',
  shareFailed: 'Le partage a échoué. Copiez plutôt votre code.',
  friends: 'Vos proches',
  monthsEarned: '{{months}} mois gagnés',
  unnamedFriend: 'Un proche',
  joinedOn: 'Depuis le {{date}}',
  signedUpOn: 'Inscription le {{date}}',
  statuses: {
    signed_up: 'En cours',
    qualified: 'Validé',
    rewarded: '+{{months}} mois',
    void: 'Sans bonus',
  },
  steps: {
    title: 'Comment ça marche',
    share: 'Partagez votre code',
    shareHint: 'Avec autant de proches que vous voulez',
    signUp: 'Votre proche s’inscrit',
    signUpHint: 'Avec votre code et une pièce d’identité',
    reward: 'Vous recevez {{months}} mois de Premium',
    rewardHint: 'Dès l’ouverture de son compte',
  },
  addCode: {
    heading: 'Un proche vous a invité\u00a0?',
    description:
      'Ajoutez son code avant l’ouverture de votre compte pour lui offrir des mois de Premium.',
    label: 'Code de parrainage',
    submit: 'Ajouter le code',
    addedTitle: 'Code ajouté',
    addedDescription:
      'Votre proche recevra son bonus dès l’ouverture de votre compte.',
  },
};
