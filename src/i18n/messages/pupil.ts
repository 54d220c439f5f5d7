import { defineMessages } from '../catalogue';

export const home = defineMessages({
  streak: {
    az: 'Seriya: {{count}} gün',
    en: { one: '{{count}}-day streak', other: '{{count}}-day streak' },
    ru: {
      one: 'Серия: {{count}} день',
      few: 'Серия: {{count}} дня',
      many: 'Серия: {{count}} дней',
    },
  },
  noStreak: { az: 'Bu gün seriyaya başla', en: 'Start a streak today', ru: 'Начни серию сегодня' },
  rounds: { az: 'Bugünkü raundlar', en: 'Today’s rounds', ru: 'Раунды на сегодня' },
  roundRules: {
    az: '{{questions}} sual · {{minutes}} dəqiqə',
    en: '{{questions}} questions · {{minutes}} minutes',
    ru: '{{questions}} вопросов · {{minutes}} минут',
  },
  notStarted: { az: 'Başlanmayıb', en: 'Not started', ru: 'Не начат' },
  inProgress: { az: 'Davam edir · {{time}}', en: 'In progress · {{time}}', ru: 'Идёт · {{time}}' },
  waiting: { az: 'Göndərilməyi gözləyir', en: 'Waiting to be sent', ru: 'Ждёт отправки' },
  done: {
    az: 'Bitib · {{correct}}/{{total}}',
    en: 'Done · {{correct}}/{{total}}',
    ru: 'Готово · {{correct}}/{{total}}',
  },
  startMessage: {
    az: '{{questions}} sual, {{minutes}} dəqiqə. Başladıqdan sonra vaxt dayanmır.',
    en: '{{questions}} questions in {{minutes}} minutes. Once you start, the clock does not stop.',
    ru: '{{questions}} вопросов за {{minutes}} минут. После начала время не останавливается.',
  },
  notNow: { az: 'İndi yox', en: 'Not now', ru: 'Не сейчас' },
  start: { az: 'Başla', en: 'Start', ru: 'Начать' },
});

export const practice = defineMessages({
  title: { az: 'Məşq', en: 'Practice', ru: 'Тренировка' },
  intro: {
    az: 'Vaxt məhdud deyil. Faizinə və reytinqinə təsir etmir.',
    en: 'No timer. It does not change your percentage or your place.',
    ru: 'Без таймера. На процент и место в рейтинге не влияет.',
  },
  retake: {
    az: 'Dünənki raundu təkrarla',
    en: 'Retake yesterday’s round',
    ru: 'Повторить вчерашний раунд',
  },
  subject: { az: 'Fənn', en: 'Subject', ru: 'Предмет' },
  term: { az: 'Rüb', en: 'Term', ru: 'Четверть' },
  topic: { az: 'Mövzu', en: 'Topic', ru: 'Тема' },
  length: { az: 'Neçə sual olsun?', en: 'How many questions?', ru: 'Сколько вопросов?' },
  questions: {
    az: '{{count}} sual',
    en: { one: '{{count}} question', other: '{{count}} questions' },
    ru: { one: '{{count}} вопрос', few: '{{count}} вопроса', many: '{{count}} вопросов' },
  },
  couldNotStart: { az: 'Başlamaq olmadı', en: 'Could not start', ru: 'Не удалось начать' },
  tryAnother: { az: 'Başqa fənn seç.', en: 'Pick another subject.', ru: 'Выбери другой предмет.' },
  locked: {
    az: 'Riyaziyyat üzrə məşq həmişə açıqdır.',
    en: 'Mathematics is always open for practice.',
    ru: 'Тренировки по математике открыты всегда.',
  },
});

export const packs = defineMessages({
  title: { az: 'Toplular', en: 'Packs', ru: 'Сборники' },
  intro: {
    az: 'Olimpiada sualları, hər dəfə {{number}} yeni sual. Toplu bitənədək heç biri təkrarlanmır.',
    en: 'Olympiad questions, {{number}} new ones at a time. None repeats until the pack is used up.',
    ru: 'Олимпиадные задачи, по {{number}} новых за раз. Пока сборник не пройден, они не повторяются.',
  },
  none: { az: 'Hələ toplu yoxdur', en: 'No packs yet', ru: 'Сборников пока нет' },
  noneMessage: {
    az: 'Hələlik bugünkü raundu oyna.',
    en: 'Play today’s round in the meantime.',
    ru: 'А пока сыграй сегодняшний раунд.',
  },
  forYourGrade: { az: 'Sənin sinfin üçün', en: 'For your grade', ru: 'Для твоего класса' },
  otherGrades: { az: 'Digər siniflər', en: 'Other grades', ru: 'Для других классов' },
  grades: {
    az: 'Siniflər: {{from}}–{{to}}',
    en: 'Grades {{from}}–{{to}}',
    ru: '{{from}}–{{to}} классы',
  },
  used: { az: 'İşlənmiş suallar', en: 'Questions used', ru: 'Пройдено вопросов' },
  resume: { az: 'Davam et', en: 'Continue', ru: 'Продолжить' },
  completed: {
    az: 'Tamamlanıb. Növbəti dəfə yeni dövr başlayır',
    en: 'Completed. Next comes a new cycle',
    ru: 'Пройден. Дальше новый круг',
  },
});

export const progress = defineMessages({
  title: { az: 'İrəliləyiş', en: 'Progress', ru: 'Прогресс' },
  window: {
    az: 'Son {{days}} günün raundları',
    en: 'Rounds of the last {{days}} days',
    ru: 'Раунды за {{days}} дней',
  },
  best: {
    az: 'Ən uzun seriya: {{days}}',
    en: 'Best streak: {{days}}',
    ru: 'Лучшая серия: {{days}}',
  },
  noRounds: { az: 'Hələ raund yoxdur', en: 'No rounds yet', ru: 'Раундов пока нет' },
  play: { az: 'Bugünkü raundu oyna', en: 'Play today’s round', ru: 'Сыграть сегодняшний раунд' },
  bySubject: { az: 'Fənlər üzrə', en: 'By subject', ru: 'По предметам' },
  leaderboard: {
    az: 'Bu rübün reytinqi',
    en: 'This term’s leaderboard',
    ru: 'Рейтинг за четверть',
  },
  class: { az: 'Sinif', en: 'Class', ru: 'Класс' },
  school: { az: 'Məktəb', en: 'School', ru: 'Школа' },
  district: { az: 'Rayon', en: 'District', ru: 'Район' },
  city: { az: 'Şəhər', en: 'City', ru: 'Город' },
  yourPlace: { az: 'Sənin yerin', en: 'Your place', ru: 'Твоё место' },
  place: {
    az: '{{place}} / {{total}}',
    en: '{{place}} of {{total}}',
    ru: '{{place}} из {{total}}',
  },
  you: { az: 'Sən', en: 'You', ru: 'Ты' },
  roundsNeeded: {
    az: 'Reytinqə düşmək üçün daha {{count}} raund oyna.',
    en: {
      one: 'Play {{count}} more round to get a place.',
      other: 'Play {{count}} more rounds to get a place.',
    },
    ru: {
      one: 'Сыграй ещё {{count}} раунд, чтобы попасть в рейтинг.',
      few: 'Сыграй ещё {{count}} раунда, чтобы попасть в рейтинг.',
      many: 'Сыграй ещё {{count}} раундов, чтобы попасть в рейтинг.',
    },
  },
});

export const pupilSettings = defineMessages({
  signOutTitle: { az: 'Hesabdan çıxırsan?', en: 'Sign out?', ru: 'Выйти из аккаунта?' },
  signOutMessage: {
    az: 'Yenidən daxil olmaq üçün şifrən lazım olacaq.',
    en: 'You will need your password to sign in again.',
    ru: 'Чтобы войти снова, понадобится пароль.',
  },
  unsent: {
    az: 'Bəzi cavabların hələ göndərilməyib. Sən yenidən daxil olanadək onlar bu cihazda gözləyəcək.',
    en: 'Some of your answers have not been sent yet. They will wait on this device until you sign in again.',
    ru: 'Некоторые ответы ещё не отправлены. Они будут ждать на этом устройстве, пока ты не войдёшь снова.',
  },
});
