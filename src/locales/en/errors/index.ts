import { activityErrors } from './activity';
import { cardsErrors } from './cards';
import { clientErrors } from './client';
import { coreErrors } from './core';
import { identityErrors } from './identity';
import { plansErrors } from './plans';
import { transfersErrors } from './transfers';

export const errors = {
  ...activityErrors,
  ...cardsErrors,
  ...clientErrors,
  ...coreErrors,
  ...identityErrors,
  ...plansErrors,
  ...transfersErrors,
};
