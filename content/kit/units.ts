import { noun, say } from './wording';

export const UNITS = {
  mm: say('mm', 'mm', 'мм'),
  cm: say('sm', 'cm', 'см'),
  dm: say('dm', 'dm', 'дм'),
  m: say('m', 'm', 'м'),
  km: say('km', 'km', 'км'),
  cm2: say('sm²', 'cm²', 'см²'),
  dm2: say('dm²', 'dm²', 'дм²'),
  m2: say('m²', 'm²', 'м²'),
  cm3: say('sm³', 'cm³', 'см³'),
  dm3: say('dm³', 'dm³', 'дм³'),
  m3: say('m³', 'm³', 'м³'),
  ml: say('ml', 'ml', 'мл'),
  litre: say('l', 'L', 'л'),
  g: say('q', 'g', 'г'),
  kg: say('kq', 'kg', 'кг'),
  tonne: say('t', 't', 'т'),
  second: say('san', 's', 'с'),
  minute: say('dəq', 'min', 'мин'),
  hour: say('saat', 'h', 'ч'),
  mPerS: say('m/san', 'm/s', 'м/с'),
  kmPerH: say('km/saat', 'km/h', 'км/ч'),
};

export const MANAT = noun('manat', ['manat', 'manats'], ['манат', 'маната', 'манатов']);
export const QEPIK = noun('qəpik', ['qapik', 'qapiks'], ['гяпик', 'гяпика', 'гяпиков']);
export const DAY = noun('gün', ['day', 'days'], ['день', 'дня', 'дней']);
