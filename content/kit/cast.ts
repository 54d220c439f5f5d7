import type { Localized } from '../../contract/curriculum';
import { noun, type Noun } from './wording';

export interface Character extends Localized {
  /** "Leylanın": Azerbaijani suffixes follow the name's sound, so they are written out. */
  azGenitive: string;
  /** "у Лейлы". */
  ruGenitive: string;
  isGirl: boolean;
}

const character = (forms: string, isGirl: boolean): Character => {
  const [az = '', azGenitive = '', en = '', ru = '', ruGenitive = ''] = forms.split(' ');
  return { az, azGenitive, en, ru, ruGenitive, isGirl };
};

/** The children of word problems. Swapping one for another makes no new question. */
export const CHARACTERS: readonly Character[] = [
  character('Leyla Leylanın Leyla Лейла Лейлы', true),
  character('Nigar Nigarın Nigar Нигяр Нигяр', true),
  character('Aysel Ayselin Aysel Айсель Айсель', true),
  character('Zəhra Zəhranın Zahra Захра Захры', true),
  character('Sevda Sevdanın Sevda Севда Севды', true),
  character('Fidan Fidanın Fidan Фидан Фидан', true),
  character('Murad Muradın Murad Мурад Мурада', false),
  character('Tural Turalın Tural Турал Турала', false),
  character('Elvin Elvinin Elvin Эльвин Эльвина', false),
  character('Rauf Raufun Rauf Рауф Рауфа', false),
  character('Kamran Kamranın Kamran Кямран Кямрана', false),
  character('Orxan Orxanın Orkhan Орхан Орхана', false),
];

/** A Russian past-tense verb that agrees with its subject: купил, купила. */
export const ruDid = (who: Character, masculine: string, feminine = `${masculine}а`): string =>
  who.isGirl ? feminine : masculine;

/**
 * Things to count. In Russian each is inanimate and masculine or neuter, so its accusative equals
 * its nominative. Swapping one for another makes no new question.
 */
export const THINGS: readonly Noun[] = [
  noun('alma', ['apple', 'apples'], ['яблоко', 'яблока', 'яблок']),
  noun('karandaş', ['pencil', 'pencils'], ['карандаш', 'карандаша', 'карандашей']),
  noun('şar', ['balloon', 'balloons'], ['шарик', 'шарика', 'шариков']),
  noun('qoz', ['walnut', 'walnuts'], ['орех', 'ореха', 'орехов']),
  noun('nar', ['pomegranate', 'pomegranates'], ['гранат', 'граната', 'гранатов']),
  noun('stiker', ['sticker', 'stickers'], ['стикер', 'стикера', 'стикеров']),
  noun('top', ['ball', 'balls'], ['мяч', 'мяча', 'мячей']),
  noun('limon', ['lemon', 'lemons'], ['лимон', 'лимона', 'лимонов']),
];
