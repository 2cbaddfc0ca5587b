import { CATEGORIES, type Category } from '@evenhouse/core/contracts/expenses';
import { t } from '../../locales';
import type { Tone } from '../../theme';
import type { IconName } from '../ui/Icon';
import type { Option } from '../ui/OptionSheet';

interface Look {
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_LOOKS: Record<Category, Look> = {
  groceries: { icon: 'cart-outline', tone: 'brand' },
  utilities: { icon: 'bulb-outline', tone: 'warning' },
  rent: { icon: 'key-outline', tone: 'info' },
  household: { icon: 'home-outline', tone: 'info' },
  fun: { icon: 'pizza-outline', tone: 'danger' },
  other: { icon: 'pricetag-outline', tone: 'neutral' },
};

export const REFUND_LOOK: Look = { icon: 'arrow-undo-outline', tone: 'brand' };

export function lookOf(expense: { category: Category; refund: boolean }): Look {
  return expense.refund ? REFUND_LOOK : CATEGORY_LOOKS[expense.category];
}

export function categoryName(category: Category): string {
  return t(`expenses.categories.${category}`);
}

export function categoryOptions(): Option<Category>[] {
  return CATEGORIES.map((value) => ({
    value,
    label: categoryName(value),
    icon: CATEGORY_LOOKS[value].icon,
  }));
}
