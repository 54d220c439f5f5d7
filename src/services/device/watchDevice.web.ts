import { i18n } from '@/i18n';

/** The query library watches a browser's network and visibility by itself. */
export function watchDevice() {
  // Screen readers pick their voice by the document's language.
  i18n.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
}
