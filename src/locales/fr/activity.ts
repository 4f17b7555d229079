import type { activity as english } from '../en/activity';

export const activity: typeof english = {
  title: 'Activité',
  search: 'Nom, note ou montant',
  filters: {
    all: 'Tout',
    in: 'Entrées',
    out: 'Sorties',
    category: 'Catégorie',
    allCategories: 'Toutes les catégories',
  },
  empty: {
    title: 'Aucune opération',
    message: 'Vos paiements et virements apparaîtront ici.',
    action: 'Ajouter de l’argent',
  },
  noMatch: {
    title: 'Aucun résultat',
    queryMessage:
      'Rien ne correspond à «\u00a0{{query}}\u00a0». Essayez un nom, une note ou un montant.',
    filterMessage: 'Aucune opération ne correspond à ces filtres.',
    action: 'Tout afficher',
  },
  olderOffline:
    'Les opérations plus anciennes s’afficheront dès votre retour en ligne.',
  olderFailed: 'Impossible de charger la suite',
  spentHere: 'Dépensé ici en {{month}}',
  merchantTotal_one: '{{amount}} · 1 fois',
  merchantTotal_other: '{{amount}} · {{count}} fois',
};
