import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import * as en from './en';

const resources = { en: { ...en } };

i18next.use(initReactI18next).init({
	resources,
	lng: findBestLanguageTag(Object.keys(resources))?.languageTag,
	fallbackLng: 'en',
	defaultNS: 'common',
	fallbackNS: 'common',
	initAsync: false,
	// React Native draws text, not markup.
	interpolation: { escapeValue: false },
});
