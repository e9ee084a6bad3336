import { fetchProducts, type Product as StoreProduct, type ProductSubscription } from 'expo-iap';

import { PRODUCT_IDS, type Product, type ProductId } from '@/lib/entitlement/products';

export interface Offer {
  product: Product;
  /** Required to buy on Google Play; null on the App Store. */
  offerToken: string | null;
}

const INFINITE_RECURRENCE_MODE = 1;
const MICROS_PER_UNIT = 1_000_000;

/** Returns null for the blank placeholder that Google Play lists for an unknown product. */
function readOffer(id: ProductId, storeProduct: StoreProduct | ProductSubscription): Offer | null {
  if (storeProduct.platform === 'ios') {
    const { displayPrice, price, currency } = storeProduct;
    return {
      product: { id, displayPrice, price: price ?? 0, currencyCode: currency },
      offerToken: null,
    };
  }
  // The product's own price can be that of a trial; the base plan's recurring phase is what is billed.
  const basePlan = storeProduct.subscriptionOffers?.find(
    (offer) => offer.id === offer.basePlanIdAndroid,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList.find(
    ({ recurrenceMode }) => recurrenceMode === INFINITE_RECURRENCE_MODE,
  );
  if (!basePlan?.offerTokenAndroid || !phase) return null;
  const price = Number(phase.priceAmountMicros) / MICROS_PER_UNIT;
  return {
    product: {
      id,
      displayPrice: phase.formattedPrice,
      price,
      currencyCode: phase.priceCurrencyCode,
    },
    offerToken: basePlan.offerTokenAndroid,
  };
}

/** Returns the available offers in the order of `PRODUCT_IDS`. */
export async function fetchOffers(): Promise<Offer[]> {
  const storeProducts: (StoreProduct | ProductSubscription)[] =
    (await fetchProducts({ skus: [...PRODUCT_IDS], type: 'subs' })) ?? [];
  return PRODUCT_IDS.flatMap((id) => {
    const storeProduct = storeProducts.find((candidate) => candidate.id === id);
    return (storeProduct && readOffer(id, storeProduct)) ?? [];
  });
}
