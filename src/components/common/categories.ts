import type { TFunction } from 'i18next';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Percent from 'lucide-react-native/icons/percent';
import Plane from 'lucide-react-native/icons/plane';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Ticket from 'lucide-react-native/icons/ticket';
import TramFront from 'lucide-react-native/icons/tram-front';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Schema } from '../../api/types';
import type { ColorName } from '../../theme';
import type { IconComponent } from './Icon';

type Category = Schema<'Category'>;

export const CATEGORY_STYLES: Record<
  Category,
  { icon: IconComponent; color: ColorName }
> = {
  groceries: { icon: ShoppingBasket, color: 'positive' },
  eating_out: { icon: Utensils, color: 'outgoing' },
  transport: { icon: TramFront, color: 'accent' },
  shopping: { icon: ShoppingBag, color: 'violet' },
  bills: { icon: ReceiptText, color: 'premium' },
  health: { icon: HeartPulse, color: 'danger' },
  leisure: { icon: Ticket, color: 'pink' },
  travel: { icon: Plane, color: 'sky' },
  cash: { icon: Banknote, color: 'lime' },
  transfers: { icon: ArrowLeftRight, color: 'teal' },
  fees: { icon: Percent, color: 'sand' },
  income: { icon: Wallet, color: 'positive' },
  other: { icon: Shapes, color: 'textMuted' },
};

/** In display order. */
export const CATEGORIES = Object.keys(CATEGORY_STYLES) as Category[];

export const SPENDING_CATEGORIES = CATEGORIES.filter(
  (category) => category !== 'income'
);

/** Returns `categories` as the options of an `OptionSheet`. */
export function buildCategoryOptions<Value extends Category>(
  t: TFunction,
  categories: readonly Value[]
) {
  return categories.map((value) => {
    const category: Category = value;
    return {
      value,
      label: t(`common.categories.${category}`),
      ...CATEGORY_STYLES[category],
    };
  });
}
