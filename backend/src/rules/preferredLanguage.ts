import { LANGUAGES, type Language } from '../../../contract/curriculum';

/** The best of our languages that an Accept-Language header names, if it names any. */
export function preferredLanguage(header: string | undefined): Language | undefined {
  let best: { language: Language; weight: number } | undefined;
  for (const range of header?.toLowerCase().split(',') ?? []) {
    const [tag = '', quality] = range.split(/;\s*q=/);
    const language = LANGUAGES.find((known) => known === tag.trim().split('-')[0]);
    const weight = Number(quality ?? 1);
    if (language && weight > (best?.weight ?? 0)) best = { language, weight };
  }
  return best?.language;
}
