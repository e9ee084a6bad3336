import type { ProductId } from '@/lib/entitlement/products';

/** Every property is a closed union, so that no event can carry a name, an age or a measurement. */
export interface AnalyticsEvents {
  feature_used: { feature: 'calculator' | 'csv_import' | 'csv_export' | 'report' | 'reminder' };
  purchase_started: { productId: ProductId };
}

export interface Analytics {
  track: <Name extends keyof AnalyticsEvents>(name: Name, props: AnalyticsEvents[Name]) => void;
}

export const NO_OP_ANALYTICS: Analytics = { track: () => undefined };
