import type { system as english } from '../en/system';

export const system: typeof english = {
  notificationChannel: 'Activité du compte',
  crash: {
    title: 'Un problème est survenu',
    description:
      'Florin a dû s’arrêter. Si vous envoyiez de l’argent, vérifiez votre activité avant de réessayer.',
    restart: 'Rouvrir Florin',
  },
};
