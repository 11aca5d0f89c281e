import { productIds } from '@tours/core/billing';
import { RuleError } from '@tours/core/RuleError';

export const invalidReceipt = message =>
	new RuleError('invalid_receipt', message);

export const isProProduct = productId =>
	Object.values(productIds).includes(productId);

export const notPro = () =>
	invalidReceipt('This purchase is not a Pro subscription.');
