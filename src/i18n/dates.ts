import { format } from 'date-fns/format';
import { az } from 'date-fns/locale/az';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';

import { inEachLanguage } from '../../contract/curriculum';
import { useLanguage } from './index';

const LOCALES = { az, en: enUS, ru };

/** An ISO instant, an ISO date, or milliseconds. */
type Moment = string | number;

// Explicit patterns, since Chromium and Hermes have no Azerbaijani in Intl.
const formatters = inEachLanguage((language) => {
  const inPattern = (moment: Moment, pattern: string) => {
    const date = typeof moment === 'string' ? parseISO(moment) : moment;
    const text = format(date, pattern, { locale: LOCALES[language] });
    // date-fns capitalises Azerbaijani months, which stay lower case after a day's number.
    return language === 'az'
      ? text.replace(/(\d )(\S)/, (_, day: string, initial: string) =>
          initial === 'İ' ? `${day}i` : day + initial.toLowerCase(),
        )
      : text;
  };
  return {
    inPattern,
    day: (moment: Moment) => inPattern(moment, 'd MMMM'),
    fullDate: (moment: Moment) => inPattern(moment, 'd MMMM yyyy'),
    dayAndTime: (moment: Moment) => inPattern(moment, 'd MMMM, HH:mm'),
    weekday: (moment: Moment) => inPattern(moment, 'EEEEEE'),
  };
});

export const useDates = () => formatters[useLanguage()];

/** A time left as m:ss, rounded up so that 0:00 means that it is over. */
export function minutesAndSeconds(milliseconds: number) {
  const seconds = Math.ceil(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
