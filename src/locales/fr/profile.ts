import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  details: {
    title: 'Vos informations',
    memberSince: 'Membre depuis le {{date}}',
    contact: 'Coordonnées',
    address: 'Adresse postale',
    restricted:
      'Vous avez réinitialisé votre mot de passe. Par sécurité, les modifications sont suspendues. Reprise\u00a0: {{time}}.',
    identity: 'Identité',
    verified: 'Vérifiée',
    residence: 'Pays de résidence',
    identityNote:
      'Votre nom, votre date de naissance et votre pays proviennent de votre pièce d’identité. Pour les corriger, écrivez-nous.',
    contactSupport: 'Contacter l’assistance',
  },
  email: {
    heading: 'Votre nouvel e-mail',
    description:
      'Il remplacera {{current}}. Nous y enverrons un code pour le vérifier.',
    reason: 'Modifier votre adresse e-mail',
    changed: 'E-mail modifié',
    changedDetail:
      'Utilisez-le à votre prochaine connexion. Nous avons prévenu votre ancienne adresse.',
  },
  phone: {
    heading: 'Votre nouveau numéro',
    description:
      'Il remplacera le {{current}}. Nous y enverrons un code pour le vérifier.',
    reason: 'Modifier votre numéro de mobile',
    changed: 'Numéro modifié',
    changedDetail:
      'Vos codes arrivent désormais à ce numéro, et les autres membres peuvent l’utiliser pour vous payer.',
  },
  address: {
    heading: 'Votre adresse postale',
    description: 'Si vous changez de pays, contactez d’abord l’assistance.',
    reason: 'Modifier votre adresse postale',
    changed: 'Adresse enregistrée',
  },
  password: {
    heading: 'Changer de mot de passe',
    description: 'Vos autres appareils seront déconnectés.',
    current: 'Mot de passe actuel',
    new: 'Nouveau mot de passe',
    hint: 'Unique, d’au moins 8 caractères',
    forgotten:
      'Mot de passe actuel oublié\u00a0? Déconnectez-vous, puis choisissez «\u00a0Mot de passe oublié\u00a0?\u00a0».',
    submit: 'Changer le mot de passe',
    changed: 'Mot de passe modifié',
    changedDetail: 'Seul ce téléphone reste connecté.',
  },
  devices: {
    title: 'Appareils',
    current: 'Ce téléphone',
    others: 'Autres appareils',
    unnamed: 'Appareil inconnu',
    activeNow: 'Actif maintenant',
    lastActive: 'Utilisé\u00a0: {{time}}',
    noOthers: 'Aucun autre appareil',
    noOthersDetail: 'Nous vous écrirons si un nouvel appareil se connecte.',
    unknownTitle: 'Un appareil vous est inconnu\u00a0?',
    unknownMessage:
      'Changer de mot de passe déconnecte tous les autres appareils.',
    confirmTitle: 'Déconnecter {{name}}\u00a0?',
    confirmMessage:
      'Cet appareil est connecté depuis le {{date}}. Il perdra aussitôt l’accès à votre compte.',
    signOut: 'Déconnecter l’appareil',
    reason: 'Déconnecter {{name}}',
    signedOut: '{{name}} est déconnecté',
  },
};
