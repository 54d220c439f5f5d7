import { defineMessages } from '../../catalogue';

export const dashboard = defineMessages({
  overall: {
    az: 'Son {{days}} gündə düzgün cavablar',
    en: 'Right answers, last {{days}} days',
    ru: 'Верные ответы за {{days}} дней',
  },
  best: { az: 'Rekord: {{days}}', en: 'Best: {{days}}', ru: 'Рекорд: {{days}}' },
  playToday: {
    az: 'Bugünkü raundu oynamaq vaxtıdır',
    en: 'Play today’s round',
    ru: 'Пора сыграть сегодняшний раунд',
  },
  noRoundsMessage: {
    az: 'Son {{days}} gündə raund yoxdur. {{name}} raundu bitirən kimi nəticə burada görünəcək.',
    en: 'No rounds in the last {{days}} days. As soon as {{name}} finishes one, the result shows here.',
    ru: 'За {{days}} дней раундов не было. Как только {{name}} завершит раунд, здесь появится результат.',
  },
  subjects: { az: 'Fənlər', en: 'Subjects', ru: 'Предметы' },
  level: { az: 'Səviyyə {{level}}', en: 'Level {{level}}', ru: 'Уровень {{level}}' },
  up: { az: 'artır', en: 'rising', ru: 'растёт' },
  steady: { az: 'sabitdir', en: 'steady', ru: 'без изменений' },
  down: { az: 'azalır', en: 'falling', ru: 'снижается' },
  adapts: {
    az: 'Suallar uşağa uyğunlaşdığı üçün faiz 60% ətrafında qalır, irəliləyişi isə səviyyə (1–5) və onun həftəlik oxu göstərir.',
    en: 'Questions adapt, so percentages settle near 60%: the level (1–5) and its weekly arrow show the progress.',
    ru: 'Вопросы подстраиваются под ребёнка, поэтому процент держится около 60, а прогресс видно по уровню (1–5) и стрелке за неделю.',
  },
  notPlayed: {
    az: 'Hələ raund yoxdur: {{subjects}}',
    en: 'No rounds yet: {{subjects}}',
    ru: 'Пока без раундов: {{subjects}}',
  },
  weakTopics: { az: 'Zəif mövzular', en: 'Weakest topics', ru: 'Слабые темы' },
  weakOrder: {
    az: 'Ən zəifi birincidir. Sualların çətinliyi də nəzərə alınır.',
    en: 'Weakest first, allowing for question difficulty.',
    ru: 'Сначала самые слабые, с учётом сложности вопросов.',
  },
  noWeakTopics: {
    az: 'Hələ səhv cavab yoxdur.',
    en: 'No wrong answers so far.',
    ru: 'Ошибок пока нет.',
  },
  days: { az: 'Son {{days}} gün', en: 'Last {{days}} days', ru: 'Последние {{days}} дней' },
  daysHint: {
    az: 'Raundları görmək üçün günə toxunun.',
    en: 'Tap a day to open its rounds.',
    ru: 'Нажмите на день, чтобы открыть его раунды.',
  },
  daysPlayed: {
    az: 'Raund olan günlər: {{played}} / {{days}}.',
    en: 'Played on {{played}} of {{days}} days.',
    ru: 'Дней с раундами: {{played}} из {{days}}.',
  },
  rounds: {
    az: '{{count}} raund',
    en: { one: '{{count}} round', other: '{{count}} rounds' },
    ru: { one: '{{count}} раунд', few: '{{count}} раунда', many: '{{count}} раундов' },
  },
  dayOff: { az: 'raund yoxdur', en: 'no rounds', ru: 'раундов нет' },
  mistakes: { az: 'Son səhvlər', en: 'Recent mistakes', ru: 'Недавние ошибки' },
  mistakesIntro: {
    az: 'Ən yenisi birincidir. İzahları birlikdə oxuyun.',
    en: 'Newest first. Go through the explanations together.',
    ru: 'Сначала самые новые. Разберите объяснения вместе.',
  },
  noMistakes: {
    az: 'Göstəriləcək səhv yoxdur',
    en: 'No mistakes to show',
    ru: 'Недавних ошибок нет',
  },
  noMistakesMessage: {
    az: 'Açıq raundun sualları raund bitəndən sonra görünür.',
    en: 'Questions of an open round show once it ends.',
    ru: 'Вопросы открытого раунда появятся после его завершения.',
  },
});
