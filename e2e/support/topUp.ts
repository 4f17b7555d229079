import type { TFunction } from 'i18next';
import type { PhoneApp } from './PhoneApp';

/** Opens Top up from Home and types `digits`. */
export async function enterTopUpAmount(
  app: PhoneApp,
  t: TFunction,
  digits: string
): Promise<void> {
  await app.getButton(t('home.topUp'), true).click();
  await app.enterCode(digits);
}

export async function fillDebitCard(
  { page }: PhoneApp,
  t: TFunction,
  cardNumber: string
): Promise<void> {
  await page.getByLabel(t('topUp.card.number')).fill(cardNumber);
  await page.getByLabel(t('topUp.card.expiry')).fill('12/49');
  await page.getByLabel(t('topUp.card.cvv')).fill('123');
}

export async function payWithDebitCard(
  app: PhoneApp,
  t: TFunction,
  cardNumber: string
): Promise<void> {
  await fillDebitCard(app, t, cardNumber);
  await app.pressButton(t('topUp.card.submit', { amount: '' }));
}
