import type { statements as english } from '../en/statements';

export const statements: typeof english = {
  title: 'Relevés',
  accountDetails: 'RIB',
  accountDetailsHint: 'Un PDF pour un employeur ou un bailleur',
  accountDetailsFileName: 'Florin-RIB',
  fileName: 'Florin-releve-{{month}}',
  closingBalance: 'Solde final {{amount}}',
  inProgress: 'Mois en cours',
  finalHint: 'Le PDF est le relevé officiel. Le CSV s’ouvre dans un tableur.',
  interimHint:
    'Le mois n’est pas terminé\u00a0: le relevé s’arrête à aujourd’hui.',
  share: {
    pdf: 'Partager le PDF',
    csv: 'Partager le CSV',
  },
};
