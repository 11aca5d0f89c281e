import { RuleError } from '@tours/core/RuleError';
import sharp from 'sharp';

export async function checkImage(type, file) {
	const { format } = await sharp(file)
		.metadata()
		.catch(() => ({}));
	if (format === 'jpeg') return;
	throw new RuleError('invalid_image', `A ${type}'s image must be a JPEG.`);
}
