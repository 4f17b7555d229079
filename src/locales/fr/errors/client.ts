import type { clientErrors as english } from '../../en/errors/client';

export const clientErrors: typeof english = {
  network_error:
    'Impossible de joindre Florin. Vérifiez votre connexion et réessayez.',
  timeout: 'Florin met trop de temps à répondre. Réessayez.',
};
