import { legalLinksSchema } from '@tours/core/billing';

export const fetchLegalLinks = async client =>
	legalLinksSchema.parse(await client.send('legal'));
