import { z } from 'zod';

/** Each offer's product, under the same id in both stores. */
export const productIds = { monthly: 'pro_monthly', yearly: 'pro_yearly' };

const link = z.url({ protocol: /^https?$/ }).nullable();

/** The operator's pages that the stores want linked from a paywall. */
export const legalLinksSchema = z.object({ termsUrl: link, privacyUrl: link });
