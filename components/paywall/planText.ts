import { getCalendarDate, type CalendarDate } from '@/lib/dates/calendarDate';
import type { Entitlement } from '@/lib/entitlement/entitlement';
import type { Product, ProductId } from '@/lib/entitlement/products';
import { formatDate } from '@/lib/format/dateFormat';
import type { DeviceLocale } from '@/lib/locale/locale';

export const PLAN_LABELS: Record<ProductId, { title: string; period: string }> = {
  stonecrop_plus_yearly: { title: 'Yearly', period: 'year' },
  stonecrop_plus_monthly: { title: 'Monthly', period: 'month' },
};

/** States the yearly plan's saving, rounded down, if there is one. */
export function describePlan(product: Product, products: readonly Product[]): string {
  const billingText = `Billed ${PLAN_LABELS[product.id].title.toLowerCase()}`;
  const monthlyProduct = products.find(({ id }) => id === 'stonecrop_plus_monthly');
  if (!monthlyProduct || product === monthlyProduct) return billingText;
  const savingPercent = Math.floor(100 * (1 - product.price / (12 * monthlyProduct.price)));
  return savingPercent > 0 && savingPercent < 100
    ? `${billingText} · save ${savingPercent}%`
    : billingText;
}

/** Omits a renewal date that has passed while the store was unreachable. */
export function describeActiveEntitlement(
  { expiresAt }: Entitlement,
  currentDate: CalendarDate,
  locale: DeviceLocale,
): string {
  const expiryDate = expiresAt && getCalendarDate(new Date(expiresAt));
  return expiryDate && expiryDate >= currentDate
    ? `Active until ${formatDate(expiryDate, 'medium', locale)}`
    : 'Active';
}
