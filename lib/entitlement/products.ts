export const PRODUCT_IDS = ['stonecrop_plus_yearly', 'stonecrop_plus_monthly'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  id: ProductId;
  /** The recurring price as the store formats it. */
  displayPrice: string;
  price: number;
  currencyCode: string;
}

export function isProductId(id: string | null): id is ProductId {
  return PRODUCT_IDS.some((productId) => productId === id);
}
