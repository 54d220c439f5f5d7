import { defineMessages } from '../catalogue';

export const player = defineMessages({
  leave: { az: 'Çıx', en: 'Leave', ru: 'Выйти' },
  leaveTitle: { az: 'Raunddan çıxırsan?', en: 'Leave the round?', ru: 'Выйти из раунда?' },
  leaveMessage: {
    az: 'Cavabların saxlanılır, amma vaxt dayanmır. Vaxt bitənədək qayıda bilərsən.',
    en: 'Your answers are kept, but the clock keeps running. You can come back until time is up.',
    ru: 'Ответы сохранятся, но время не остановится. Можно вернуться, пока оно не вышло.',
  },
  stay: { az: 'Davam et', en: 'Keep going', ru: 'Продолжить' },
  position: {
    az: 'Sual {{number}} / {{total}}',
    en: 'Question {{number}} of {{total}}',
    ru: 'Вопрос {{number}} из {{total}}',
  },
  overview: { az: 'Bütün suallar', en: 'All questions', ru: 'Все вопросы' },
  answeredCount: {
    az: 'Cavablanıb: {{answered}} / {{total}}',
    en: 'Answered: {{answered}} of {{total}}',
    ru: 'Отвечено: {{answered}} из {{total}}',
  },
  answered: { az: 'Cavablanıb', en: 'Answered', ru: 'Есть ответ' },
  minutesLeft: {
    az: '{{count}} dəqiqə qalıb',
    en: { one: '{{count}} minute left', other: '{{count}} minutes left' },
    ru: {
      one: 'Осталась {{count}} минута',
      few: 'Осталось {{count}} минуты',
      many: 'Осталось {{count}} минут',
    },
  },
  answers: { az: 'Cavablar', en: 'Answers', ru: 'Ответы' },
  previous: { az: 'Əvvəlki sual', en: 'Previous question', ru: 'Предыдущий вопрос' },
  next: { az: 'Növbəti', en: 'Next', ru: 'Далее' },
  finish: { az: 'Bitir', en: 'Finish', ru: 'Завершить' },
  blanksTitle: {
    az: '{{count}} sual cavabsızdır',
    en: { one: '{{count}} question has no answer', other: '{{count}} questions have no answer' },
    ru: {
      one: '{{count}} вопрос без ответа',
      few: '{{count}} вопроса без ответа',
      many: '{{count}} вопросов без ответа',
    },
  },
  blanksMessage: {
    az: 'Cavabsız suallar səhv sayılır.',
    en: 'Unanswered questions count as wrong.',
    ru: 'Вопросы без ответа считаются неверными.',
  },
  toBlanks: { az: 'Qayıt', en: 'Go back', ru: 'Вернуться' },
  keptOnDevice: {
    az: 'Oflayn: cavablar cihazdadır',
    en: 'Offline: answers kept here',
    ru: 'Нет связи: ответы сохранены',
  },
  cycle: { az: 'Dövr {{number}}', en: 'Cycle {{number}}', ru: 'Круг {{number}}' },
  checking: { az: 'Yoxlanılır…', en: 'Checking…', ru: 'Проверяем…' },
  checkLater: {
    az: 'Cavabın saxlanıldı. İnternet qayıdanda yoxlanacaq.',
    en: 'Your answer is kept. It will be checked when you are back online.',
    ru: 'Ответ сохранён. Проверим его, когда появится связь.',
  },
  queuedTitle: {
    az: 'Cavabların göndərilməyi gözləyir',
    en: 'Your answers are waiting to be sent',
    ru: 'Ответы ждут отправки',
  },
  queuedMessage: {
    az: 'Onlar bu cihazda saxlanılıb və internet qayıdan kimi avtomatik göndəriləcək.',
    en: 'They are kept on this device, and will be sent by themselves as soon as you are online.',
    ru: 'Они сохранены на этом устройстве и отправятся сами, как только появится связь.',
  },
  queuedDeadline: {
    az: 'Vaxt bitənədək serverə çatan cavablar sayılır.',
    en: 'Answers count if they arrive before time is up.',
    ru: 'Засчитаются ответы, которые дойдут до конца времени.',
  },
  timeUp: { az: 'Vaxt bitdi', en: 'Time is up', ru: 'Время вышло' },
  timeUpMessage: {
    az: 'Nəticəni internet qayıdan kimi görəcəksən.',
    en: 'You will see your result as soon as you are online.',
    ru: 'Результат появится, как только будет связь.',
  },
  toHome: { az: 'Ana səhifəyə', en: 'Back to home', ru: 'На главную' },
});
