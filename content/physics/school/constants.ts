import { inEachLanguage, type Localized } from '../../../contract/curriculum';
import { say, tex } from '../../kit';

export const FREE_FALL = say('$g = 10$ m/san²', '$g = 10$ m/s²', '$g = 10$ м/с²');
export const WATER_DENSITY = say(
  'Suyun sıxlığı 1000 kq/m³-dir',
  'Water’s density is 1000 kg/m³',
  'Плотность воды 1000 кг/м³',
);
export const WATER_HEAT = say(
  'Suyun xüsusi istilik tutumu: 4.2 kC/(kq·°C)',
  'Water’s specific heat is 4.2 kJ/(kg·°C)',
  'Удельная теплоёмкость воды 4.2 кДж/(кг·°C)',
);
export const ICE_MELTING = say(
  'Buzun xüsusi ərimə istiliyi: 330 kC/kq',
  'Ice’s heat of fusion is 330 kJ/kg',
  'Удельная теплота плавления льда 330 кДж/кг',
);
export const LIGHT_SPEED = say(
  tex`$c = 3 \times 10^{8}$ m/san`,
  tex`$c = 3 \times 10^{8}$ m/s`,
  tex`$c = 3 \times 10^{8}$ м/с`,
);

/** A question followed by the constants that it needs, one a line. */
export const given = (question: Localized, ...constants: Localized[]): Localized =>
  inEachLanguage((language) => [question, ...constants].map((part) => part[language]).join('\n'));
