import { defineMessages } from '../catalogue';

export const entry = defineMessages({
  chooseLanguage: { az: 'Dil seçimi', en: 'Choose a language', ru: 'Выбор языка' },
  changeLater: {
    az: 'Sonra tənzimləmələrdə dəyişmək olar.',
    en: 'It can be changed later in Settings.',
    ru: 'Его можно будет изменить в настройках.',
  },
  suggested: { az: 'Cihazın dili', en: 'This device’s language', ru: 'Язык устройства' },
  tagline: {
    az: '1–11-ci siniflər üçün gündəlik məşq və olimpiadaya hazırlıq',
    en: 'Daily practice and olympiad preparation for grades 1–11',
    ru: 'Ежедневные тренировки и подготовка к олимпиадам для 1–11 классов',
  },
  pupil: { az: 'Mən şagirdəm', en: 'I’m a pupil', ru: 'Я ученик' },
  pupilDetail: {
    az: 'ID və şifrə ilə daxil ol',
    en: 'Sign in with your ID and password',
    ru: 'Войди по ID и паролю',
  },
  parent: { az: 'Mən valideynəm', en: 'I’m a parent', ru: 'Я родитель' },
  parentDetail: {
    az: 'Uşaqları əlavə edin və nəticələrini izləyin',
    en: 'Add your children and follow their results',
    ru: 'Добавьте детей и следите за их результатами',
  },
  pupilSignIn: { az: 'Şagird girişi', en: 'Pupil sign-in', ru: 'Вход для ученика' },
  whoIsPlaying: { az: 'Kim daxil olur?', en: 'Who is signing in?', ru: 'Кто входит?' },
  anotherPupil: { az: 'Başqa şagird', en: 'Another pupil', ru: 'Другой ученик' },
  notMe: { az: 'Bu mən deyiləm', en: 'That’s not me', ru: 'Это не я' },
  hello: { az: 'Salam, {{name}}!', en: 'Hi, {{name}}!', ru: 'Привет, {{name}}!' },
  loginId: { az: 'Şagird ID-si', en: 'Pupil ID', ru: 'ID ученика' },
  loginIdHint: {
    az: '8 rəqəm. Valideynindən öyrənə bilərsən.',
    en: '8 digits. Your parent can tell you yours.',
    ru: '8 цифр. Их подскажет родитель.',
  },
  wrongSignIn: {
    az: 'ID və ya şifrə səhvdir.',
    en: 'The ID or password is not right.',
    ru: 'Неверный ID или пароль.',
  },
  forgot: {
    az: 'Şifrəni unutmusan? Valideynin yenisini təyin edə bilər.',
    en: 'Forgot your password? Your parent can set a new one.',
    ru: 'Не помнишь пароль? Родитель может задать новый.',
  },
  opensIn: { az: 'Girişin açılmasına qalıb', en: 'Sign-in opens in', ru: 'Вход откроется через' },
  passwordWasReset: {
    az: 'Valideynim şifrəmi dəyişib',
    en: 'My parent has reset my password',
    ru: 'Родитель сменил мне пароль',
  },
  remove: { az: 'Sil', en: 'Remove', ru: 'Убрать' },
  removePupil: {
    az: 'Siyahıdan sil: {{name}}',
    en: 'Remove {{name}} from this list',
    ru: 'Убрать из списка: {{name}}',
  },
  removeTitle: { az: 'Siyahıdan silinsin?', en: 'Remove from this list?', ru: 'Убрать из списка?' },
  removeMessage: {
    az: '{{name}} növbəti dəfə ID-sini yazmalı olacaq. Hesabı və nəticələri qalır.',
    en: '{{name}} will need to type the ID next time. The account and its results stay.',
    ru: 'В следующий раз {{name}} будет вводить свой ID. Аккаунт и результаты сохранятся.',
  },
});
