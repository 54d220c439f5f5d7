import { defineMessages } from '../catalogue';

export const common = defineMessages({
  appName: { az: 'Olimpiada', en: 'Olimpiada', ru: 'Олимпиада' },
  back: { az: 'Geri', en: 'Back', ru: 'Назад' },
  close: { az: 'Bağla', en: 'Close', ru: 'Закрыть' },
  cancel: { az: 'Ləğv et', en: 'Cancel', ru: 'Отмена' },
  save: { az: 'Yadda saxla', en: 'Save', ru: 'Сохранить' },
  done: { az: 'Hazırdır', en: 'Done', ru: 'Готово' },
  retry: { az: 'Təkrar cəhd', en: 'Retry', ru: 'Повторить' },
  moreBelow: { az: 'Davamı aşağıdadır', en: 'More below', ru: 'Продолжение ниже' },
  loading: { az: 'Yüklənir', en: 'Loading', ru: 'Загрузка' },
  couldNotLoad: { az: 'Yükləmək olmadı', en: 'Could not load', ru: 'Не удалось загрузить' },
  offline: { az: 'Oflayn', en: 'Offline', ru: 'Нет связи' },
  offlineSince: {
    az: 'Oflayn. Son yenilənmə: {{time}}',
    en: 'Offline. Last updated {{time}}',
    ru: 'Нет связи. Обновлено {{time}}',
  },
  crashed: { az: 'Nəsə alınmadı', en: 'Something went wrong', ru: 'Что-то пошло не так' },
  crashedMessage: {
    az: 'Cavablar və məlumatlar qorunub.',
    en: 'Answers and data are safe.',
    ru: 'Ответы и данные сохранены.',
  },
  askForAccess: {
    az: 'Valideynindən abunəliyi açmasını istə',
    en: 'Ask your parent to activate access',
    ru: 'Попроси родителя активировать доступ',
  },
  password: { az: 'Şifrə', en: 'Password', ru: 'Пароль' },
  showPassword: { az: 'Şifrəni göstər', en: 'Show password', ru: 'Показать пароль' },
  hidePassword: { az: 'Şifrəni gizlət', en: 'Hide password', ru: 'Скрыть пароль' },
  signIn: { az: 'Daxil ol', en: 'Sign in', ru: 'Войти' },
  signOut: { az: 'Çıxış', en: 'Sign out', ru: 'Выйти' },
  settings: { az: 'Tənzimləmələr', en: 'Settings', ru: 'Настройки' },
  language: { az: 'Dil', en: 'Language', ru: 'Язык' },
  grade: { az: 'Sinif: {{grade}}', en: 'Grade {{grade}}', ru: '{{grade}} класс' },
  days: {
    az: '{{count}} gün',
    en: { one: '{{count}} day', other: '{{count}} days' },
    ru: { one: '{{count}} день', few: '{{count}} дня', many: '{{count}} дней' },
  },
  rightOf: {
    az: '{{total}} sualdan {{correct}} düzgün',
    en: '{{correct}} of {{total}} right',
    ru: 'Верно {{correct}} из {{total}}',
  },
});

export const subjects = defineMessages({
  math: { az: 'Riyaziyyat', en: 'Mathematics', ru: 'Математика' },
  science: { az: 'Təbiət elmləri', en: 'Science', ru: 'Естествознание' },
  physics: { az: 'Fizika', en: 'Physics', ru: 'Физика' },
  cs: { az: 'İnformatika', en: 'Computer Science', ru: 'Информатика' },
  logic: { az: 'Məntiq', en: 'Logic', ru: 'Логика' },
  english: { az: 'İngilis dili', en: 'English', ru: 'Английский язык' },
});
