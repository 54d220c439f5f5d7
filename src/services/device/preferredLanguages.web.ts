/** expo-localization would also load the browser's number formats, which delays the start. */
export const preferredLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);
