import { defineMessages } from '../../catalogue';

export const access = defineMessages({
  title: { az: 'Abunəlik', en: 'Access', ru: 'Доступ' },
  manage: { az: 'Abunəliyi idarə et', en: 'Manage access', ru: 'Управление доступом' },
  active: { az: 'Abunəlik aktivdir', en: 'Access active', ru: 'Доступ активен' },
  expired: { az: 'Abunəlik bitib', en: 'Access expired', ru: 'Доступ истёк' },
  none: { az: 'Yalnız riyaziyyat', en: 'Mathematics only', ru: 'Только математика' },
  until: { az: 'Bitmə tarixi: {{date}}', en: 'Until {{date}}', ru: 'До {{date}}' },
  ended: { az: 'Bitdiyi tarix: {{date}}', en: 'Ended {{date}}', ru: 'Закончился {{date}}' },
  free: {
    az: 'Riyaziyyat üzrə raundlar və məşq həmişə pulsuzdur.',
    en: 'Mathematics rounds and practice are always free.',
    ru: 'Раунды и тренировки по математике всегда бесплатны.',
  },
  test: { az: 'Plan: sınaq alışı', en: 'Plan: test purchase', ru: 'Тариф: тестовая покупка' },
  store: {
    az: 'Plan: mağazadan alış',
    en: 'Plan: store purchase',
    ru: 'Тариф: покупка в магазине',
  },
  granted: {
    az: 'Plan: operator tərəfindən verilib',
    en: 'Plan: granted by the operator',
    ru: 'Тариф: выдан оператором',
  },
  includes: { az: 'Abunəliyə daxildir', en: 'What access opens', ru: 'Что даёт доступ' },
  allSubjects: {
    az: 'Altı fənnin hamısı üzrə raundlar və məşq',
    en: 'Rounds and practice in all six subjects',
    ru: 'Раунды и тренировки по всем шести предметам',
  },
  packs: { az: 'Olimpiada topluları', en: 'Olympiad packs', ru: 'Олимпиадные сборники' },
  boards: {
    az: 'Sinif, məktəb, rayon və şəhər reytinqləri',
    en: 'Class, school, district and city leaderboards',
    ru: 'Рейтинги класса, школы, района и города',
  },
  testNotice: {
    az: 'Bu, sınaq alışıdır: pul tutulmur.',
    en: 'This is a test purchase. It takes no money.',
    ru: 'Это тестовая покупка: деньги не списываются.',
  },
  purchase: { az: '{{days}} günlük al', en: 'Purchase {{days}} days', ru: 'Купить {{days}} дней' },
  restore: { az: 'Alışları bərpa et', en: 'Restore purchases', ru: 'Восстановить покупки' },
  purchased: { az: 'Abunəlik aktivdir', en: 'Access is active', ru: 'Доступ активен' },
  restored: {
    az: 'Alış bərpa olundu',
    en: 'The purchase is restored',
    ru: 'Покупка восстановлена',
  },
  nothingToRestore: {
    az: 'Bu cihazda bərpa ediləcək alış yoxdur',
    en: 'This device has no purchase to restore',
    ru: 'На этом устройстве нет покупок для восстановления',
  },
  failed: {
    az: 'Alış tamamlanmadı. {{reason}}',
    en: 'The purchase is not complete. {{reason}}',
    ru: 'Покупка не завершена. {{reason}}',
  },
  unconfirmed: {
    az: 'Son alış hələ təsdiqlənməyib. Tamamlamaq üçün alışları bərpa edin.',
    en: 'The last purchase is not confirmed yet. Restore purchases to finish it.',
    ru: 'Последняя покупка ещё не подтверждена. Восстановите покупки, чтобы завершить её.',
  },
});
