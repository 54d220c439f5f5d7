import type { Language, Localized } from '../../contract/curriculum';

/** A message that takes `count`. Azerbaijani nouns keep one form after any number. */
interface Counted {
  az: string;
  en: { one: string; other: string };
  ru: { one: string; few: string; many: string };
}

export type MessageGroup = Record<string, Localized | Counted>;

/** Each message has its three languages side by side, so that a missing one is a type error. */
export const defineMessages = <const Group extends MessageGroup>(group: Group) => group;

/** One language's messages, in the shape that i18next reads. */
export function messagesIn(language: Language, groups: Record<string, MessageGroup>) {
  const texts: Record<string, string> = {};
  for (const [group, messages] of Object.entries(groups)) {
    for (const [name, { [language]: text }] of Object.entries(messages)) {
      const key = `${group}.${name}`;
      if (typeof text === 'string') texts[key] = text;
      else for (const [form, words] of Object.entries(text)) texts[`${key}_${form}`] = words;
    }
  }
  return texts;
}
