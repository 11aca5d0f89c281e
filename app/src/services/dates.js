import i18next from 'i18next';

export const dateText = time =>
	new Date(time).toLocaleDateString(i18next.language, { dateStyle: 'medium' });
