import { defineMessages } from '../../catalogue';

export const family = defineMessages({
  title: { az: 'Ailəm', en: 'My family', ru: 'Моя семья' },
  refresh: { az: 'Yenilə', en: 'Refresh', ru: 'Обновить' },
  empty: {
    az: 'İlk uşağınızı əlavə edin',
    en: 'Add your first child',
    ru: 'Добавьте первого ребёнка',
  },
  emptyMessage: {
    az: 'Hər gün onun üçün seçilmiş 25 sual. Nəticələri burada görəcəksiniz.',
    en: 'They get 25 questions a day, picked for them. You see the results here.',
    ru: 'Каждый день — 25 вопросов, подобранных для него. Результаты появятся здесь.',
  },
  addChild: { az: 'Uşaq əlavə et', en: 'Add child', ru: 'Добавить ребёнка' },
  class: {
    az: '{{grade}}{{letter}} sinfi',
    en: 'Grade {{grade}}{{letter}}',
    ru: '{{grade}}{{letter}} класс',
  },
  roundsToday: {
    az: 'Bu gün {{count}} raund',
    en: { one: '{{count}} round today', other: '{{count}} rounds today' },
    ru: {
      one: '{{count}} раунд сегодня',
      few: '{{count}} раунда сегодня',
      many: '{{count}} раундов сегодня',
    },
  },
  noRoundsToday: { az: 'Bu gün raund yoxdur', en: 'No round today', ru: 'Сегодня раундов нет' },
  streak: {
    az: 'Seriya: {{count}} gün',
    en: { one: '{{count}}-day streak', other: '{{count}}-day streak' },
    ru: {
      one: 'Серия: {{count}} день',
      few: 'Серия: {{count}} дня',
      many: 'Серия: {{count}} дней',
    },
  },
  noStreak: { az: 'Seriya yoxdur', en: 'No streak', ru: 'Серии нет' },
  helpWith: { az: 'Kömək lazımdır', en: 'Needs help with', ru: 'Нужна помощь' },
  pending: {
    az: '{{count}} valideyn təsdiq gözləyir',
    en: {
      one: '{{count}} parent is waiting for approval',
      other: '{{count}} parents are waiting for approval',
    },
    ru: {
      one: '{{count}} родитель ждёт подтверждения',
      few: '{{count}} родителя ждут подтверждения',
      many: '{{count}} родителей ждут подтверждения',
    },
  },
  moveUpTitle: { az: 'Yeni dərs ili', en: 'A new school year', ru: 'Новый учебный год' },
  moveUpQuestion: {
    az: '{{name}} növbəti sinfə keçib? Suallar sinfə görə seçilir.',
    en: 'Has {{name}} moved up a grade? Questions follow the grade.',
    ru: '{{name}} теперь в следующем классе? От класса зависят вопросы.',
  },
  moveUp: { az: 'Bəli, sinif: {{grade}}', en: 'Yes, grade {{grade}}', ru: 'Да, {{grade}} класс' },
  stay: {
    az: 'Xeyr, sinif: {{grade}}',
    en: 'No, still grade {{grade}}',
    ru: 'Нет, {{grade}} класс',
  },
  gone: {
    az: 'Bu uşağın məlumatları artıq sizə açıq deyil.',
    en: 'This child is no longer linked to your account.',
    ru: 'Этот ребёнок больше не связан с вашим аккаунтом.',
  },
});

export const child = defineMessages({
  firstName: { az: 'Uşağın adı', en: 'Child’s first name', ru: 'Имя ребёнка' },
  grade: { az: 'Sinif', en: 'Grade', ru: 'Класс' },
  city: { az: 'Şəhər və ya rayon', en: 'City or region', ru: 'Город или район' },
  district: { az: 'Şəhərin rayonu', en: 'District', ru: 'Район города' },
  school: { az: 'Məktəb', en: 'School', ru: 'Школа' },
  schoolSearch: { az: 'Nömrəsi və ya adı', en: 'Number or name', ru: 'Номер или название' },
  schoolHint: {
    az: 'Məsələn, 151. Siyahıda yoxdursa, yazdığınız kimi saxlanacaq.',
    en: 'For example, 151. If it is not listed, it is saved as you type it.',
    ru: 'Например, 151. Если школы нет в списке, она сохранится так, как вы напишете.',
  },
  classLetter: { az: 'Sinfin hərfi', en: 'Class letter', ru: 'Буква класса' },
  azerbaijani: {
    az: 'Azərbaycan əlifbası',
    en: 'Azerbaijani letters',
    ru: 'Азербайджанские буквы',
  },
  cyrillic: { az: 'Kiril əlifbası', en: 'Cyrillic letters', ru: 'Русские буквы' },
  prefilled: {
    az: 'Məktəb və ünvan əvvəlki uşaqdan götürülüb: {{name}}.',
    en: 'The school and place are the same as for {{name}}. Change them if needed.',
    ru: 'Школа и город — как у предыдущего ребёнка ({{name}}). Их можно изменить.',
  },
  language: { az: 'Sualların dili', en: 'Language of the questions', ru: 'Язык вопросов' },
  password: { az: 'Uşağın şifrəsi', en: 'Child’s password', ru: 'Пароль ребёнка' },
  passwordHint: {
    az: '{{min}}–{{max}} simvol. Uşaq üçün yazması asan olsun.',
    en: '{{min}}–{{max}} characters that your child can type.',
    ru: 'От {{min}} до {{max}} символов, которые ребёнок сможет набрать.',
  },
  passwordAgain: { az: 'Şifrənin təkrarı', en: 'Password again', ru: 'Пароль ещё раз' },
  passwordsDiffer: {
    az: 'Şifrələr eyni deyil',
    en: 'The passwords are not the same',
    ru: 'Пароли не совпадают',
  },
  addedTitle: { az: 'Uşaq əlavə olundu', en: 'Child added', ru: 'Ребёнок добавлен' },
  ready: {
    az: '{{name}} başlaya bilər',
    en: '{{name}} is ready to start',
    ru: '{{name}} может начинать',
  },
  howToSignIn: {
    az: 'Uşaq «Mən şagirdəm» seçir, bu ID-ni və təyin etdiyiniz şifrəni yazır. ID həmişə uşağın səhifəsində olacaq.',
    en: 'Your child picks “I’m a pupil”, then types this ID and the password that you set. The ID is always on the child’s page.',
    ru: 'Ребёнок выбирает «Я ученик» и вводит этот ID и заданный вами пароль. ID всегда есть на странице ребёнка.',
  },
  copyId: { az: 'ID-ni kopyala', en: 'Copy the ID', ru: 'Скопировать ID' },
  edit: { az: 'Məlumatları dəyiş', en: 'Edit details', ru: 'Изменить данные' },
  historyStays: {
    az: 'Bütün nəticələr olduğu kimi qalır.',
    en: 'All results stay as they are.',
    ru: 'Все результаты сохранятся.',
  },
  resetPassword: { az: 'Şifrəni yenilə', en: 'Reset password', ru: 'Сбросить пароль' },
  resetIntro: {
    az: '{{name}} bütün cihazlarda yeni şifrə ilə daxil olacaq. Giriş bağlanıbsa, açılacaq.',
    en: '{{name}} will need the new password on every device. A locked sign-in opens again.',
    ru: '{{name}} будет входить с новым паролем на всех устройствах. Блокировка входа снимется.',
  },
  delete: { az: 'Uşağın profilini sil', en: 'Delete child', ru: 'Удалить профиль ребёнка' },
  deleteTitle: {
    az: 'Profil silinsin: {{name}}?',
    en: 'Delete {{name}}?',
    ru: 'Удалить профиль: {{name}}?',
  },
  deleteMessage: {
    az: 'Profil, bütün nəticələr və abunəlik həmişəlik silinəcək.',
    en: 'The profile, all results and any access are deleted for good.',
    ru: 'Профиль, все результаты и доступ будут удалены навсегда.',
  },
  deleted: { az: 'Profil silindi', en: 'The profile is deleted', ru: 'Профиль удалён' },
});
