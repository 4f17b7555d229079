import type { navigation as english } from '../en/navigation';

export const navigation: typeof english = {
  tabs: {
    Home: 'Accueil',
    Activity: 'Activité',
    Cards: 'Cartes',
    Settings: 'Réglages',
  },
};
