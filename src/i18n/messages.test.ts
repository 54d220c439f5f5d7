import { LANGUAGES } from '../../contract/curriculum';
import { i18n } from './index';
import { messages } from './messages';

const placeholders = (text) =>
  [...new Set(text.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort();

test('every translation of a message has the same placeholders', () => {
  for (const message of Object.values(messages).flatMap(Object.values)) {
    const texts = LANGUAGES.flatMap((language) =>
      typeof message[language] === 'string' ? message[language] : Object.values(message[language]),
    );
    for (const text of texts)
      expect([text, placeholders(text)]).toEqual([text, placeholders(message.az)]);
  }
});

test('counts take the right form', () => {
  const days = (lng) =>
    [1, 2, 5, 11, 21].map((count) => i18n.t('common.days', { lng, count })).join(', ');
  expect(days('ru')).toBe('1 день, 2 дня, 5 дней, 11 дней, 21 день');
  expect(days('az')).toBe('1 gün, 2 gün, 5 gün, 11 gün, 21 gün');
  expect(days('en')).toBe('1 day, 2 days, 5 days, 11 days, 21 days');
});
