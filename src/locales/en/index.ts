import { accountClosure } from './accountClosure';
import { activity } from './activity';
import { budget } from './budget';
import { cards } from './cards';
import { common } from './common';
import { errors } from './errors';
import { home } from './home';
import { invite } from './invite';
import { lock } from './lock';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { plan } from './plan';
import { profile } from './profile';
import { recovery } from './recovery';
import { settings } from './settings';
import { statements } from './statements';
import { system } from './system';
import { topUp } from './topUp';
import { transaction } from './transaction';
import { transfers } from './transfers';

export const en = {
  accountClosure,
  activity,
  budget,
  cards,
  common,
  errors,
  home,
  invite,
  lock,
  navigation,
  notifications,
  onboarding,
  plan,
  profile,
  recovery,
  settings,
  statements,
  system,
  topUp,
  transaction,
  transfers,
};
