import { escapeHtml } from '@tours/viewer/pages/shell';

const link = (href, text) =>
	`<a href="${escapeHtml(href)}">${escapeHtml(text)}</a>`;

/** The bar under a branded tour. */
export function contactBar({ name, company, phone, email }) {
	const who = [
		name && `<b>${escapeHtml(name)}</b>`,
		company && escapeHtml(company),
	]
		.filter(Boolean)
		.join(' · ');
	const parts = [
		who && `<span>${who}</span>`,
		phone && link(`tel:${phone.replace(/[^\d+]/g, '')}`, phone),
		email &&
			link(`mailto:${encodeURIComponent(email).replace('%40', '@')}`, email),
	];
	return `<footer><address>${parts.filter(Boolean).join('')}</address></footer>`;
}
