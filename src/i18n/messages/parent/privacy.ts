import { defineMessages } from '../../catalogue';

export const privacy = defineMessages({
  title: { az: 'Məxfilik', en: 'Privacy', ru: 'Ваши данные' },
  link: { az: 'Hansı məlumatları saxlayırıq', en: 'What we store', ru: 'Какие данные мы храним' },
  intro: {
    az: 'Reklam və kənar izləmə yoxdur. Tətbiq yalnız öz serveri ilə əlaqə saxlayır.',
    en: 'There is no advertising and no third-party tracking. The app talks only to its own server.',
    ru: 'Здесь нет рекламы и стороннего отслеживания. Приложение связывается только со своим сервером.',
  },
  parentTitle: { az: 'Sizin haqqınızda', en: 'About you', ru: 'О вас' },
  parent: {
    az: 'Ad, e-poçt, telefon, dil və qeydiyyat tarixi.\nŞifrə və bərpa kodu: yalnız oxuna bilməyən heş şəklində.\nAçıq sessiyalar, son uğursuz giriş cəhdləri, uşaqlarla bağlantılar və alışlar.',
    en: 'Your name, e-mail, phone, language and date of registration.\nYour password and recovery code, only as hashes that cannot be read back.\nOpen sessions, recent failed sign-ins, links to children, and purchases.',
    ru: 'Имя, эл. почта, телефон, язык и дата регистрации.\nПароль и код восстановления — только в виде необратимого хеша.\nОткрытые сеансы, недавние неудачные входы, связи с детьми и покупки.',
  },
  childTitle: { az: 'Uşaq haqqında', en: 'About a child', ru: 'О ребёнке' },
  child: {
    az: 'Ad, sinif, məktəb, rayon, şəhər, dil, ID və şifrənin heşi. Soyad, e-poçt və telefon soruşulmur.\nCavablar və testlərin vaxtı, mövzular üzrə səviyyə, seriya, reytinq, abunəlik və sessiyalar.',
    en: 'First name, class, school, district, city, language, ID and a hash of the password. No surname, e-mail or phone.\nAnswers and the times of tests, topic levels, streak, ranking, access and sessions.',
    ru: 'Имя, класс, школа, район, город, язык, ID и хеш пароля. Без фамилии, почты и телефона.\nОтветы и время тестов, уровни по темам, серия, рейтинг, доступ и сеансы.',
  },
  seenTitle: { az: 'Kim görür', en: 'Who sees it', ru: 'Кто это видит' },
  seen: {
    az: 'Nəticələri uşaq, siz və təsdiqlədiyiniz valideynlər görür. Serverə xidmətin operatoru baxır.\nReytinqdə adlar göstərilmir. Məktəbin adı digər valideynlərə təklif olunur.\nUşağa qoşulmaq istəsəniz, onu əlavə edən valideyn adınızı və e-poçtunuzu görür.',
    en: 'The child, you and the parents that you approve see the results. The service’s operator runs the server.\nLeaderboards show no names. A school’s name is suggested to other parents.\nIf you ask to link to a child, the parent who added them sees your name and e-mail.',
    ru: 'Результаты видят ребёнок, вы и одобренные вами родители. Сервером управляет оператор сервиса.\nВ рейтингах нет имён. Название школы подсказывается другим родителям.\nЕсли вы просите подключиться к ребёнку, добавивший его родитель видит ваше имя и почту.',
  },
  deviceTitle: { az: 'Bu cihazda', en: 'On this device', ru: 'На этом устройстве' },
  device: {
    az: 'Dil, girişiniz və çıxışa qədər son ekranların surəti.\nBurada daxil olmuş şagirdlərin adı və ID-si, göndərilməmiş cavablar və sınaq alışları.',
    en: 'The language, your sign-in and, until you sign out, a copy of recent screens.\nThe names and IDs of pupils who signed in here, unsent answers, and test purchases.',
    ru: 'Язык, ваш вход и — пока вы не вышли — копия последних экранов.\nИмена и ID входивших здесь учеников, неотправленные ответы и пробные покупки.',
  },
  deletingTitle: { az: 'Silinmə', en: 'Deleting', ru: 'Удаление' },
  deleting: {
    az: 'Uşağı və ya bütün hesabı istənilən vaxt silə bilərsiniz. Məlumatlar bazadan dərhal silinir.\nYalnız məktəbin adı, alışın nömrəsi, tarixi və müddəti, bir də operatorun əvvəlki ehtiyat nüsxələri qalır.',
    en: 'You can delete a child or the whole account at any time. The data leaves the database at once.\nOnly the school’s name, a purchase’s number, date and length, and the operator’s earlier backups remain.',
    ru: 'Ребёнка или весь аккаунт можно удалить в любой момент. Данные сразу исчезают из базы.\nОстаются только название школы, номер, дата и срок покупки, а также прежние резервные копии оператора.',
  },
});
