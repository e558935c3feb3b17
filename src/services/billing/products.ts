import type { Product } from '../../types';

/** The same in App Store Connect and the Play Console. Neither store lets an id be changed or reused. */
export const PRODUCT_IDS: Record<Product['period'], string> = {
  weekly: 'app.noonglass.pro.weekly',
  yearly: 'app.noonglass.pro.yearly',
};
