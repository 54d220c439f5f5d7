import { defineMessages } from '../catalogue';

export const kinds = defineMessages({
  daily: { az: 'Gündəlik raund', en: 'Daily round', ru: 'Ежедневный раунд' },
  practice: { az: 'Məşq', en: 'Practice', ru: 'Тренировка' },
  retake: { az: 'Təkrar raund', en: 'Retake', ru: 'Повтор раунда' },
  pack: { az: 'Olimpiada toplusu', en: 'Olympiad pack', ru: 'Олимпиадный сборник' },
});

export const result = defineMessages({
  title: { az: 'Nəticə', en: 'Result', ru: 'Результат' },
  excellent: { az: 'Əla nəticə!', en: 'Excellent!', ru: 'Отлично!' },
  good: { az: 'Afərin!', en: 'Well done!', ru: 'Хорошая работа!' },
  keepGoing: {
    az: 'Gəl səhvlərə baxaq',
    en: 'Let’s learn from this one',
    ru: 'Давай разберём ошибки',
  },
  expired: {
    az: 'Vaxt bitdi. Cavabsız suallar səhv sayılır.',
    en: 'Time ran out. Unanswered questions count as wrong.',
    ru: 'Время вышло. Вопросы без ответа считаются неверными.',
  },
  late: {
    az: '{{count}} cavab serverə gec çatdığı üçün sayılmadı.',
    en: {
      one: '{{count}} answer reached the server too late and was not counted.',
      other: '{{count}} answers reached the server too late and were not counted.',
    },
    ru: {
      one: '{{count}} ответ дошёл до сервера слишком поздно и не засчитан.',
      few: '{{count}} ответа дошли до сервера слишком поздно и не засчитаны.',
      many: '{{count}} ответов дошли до сервера слишком поздно и не засчитаны.',
    },
  },
  packCompleted: {
    az: 'Toplu tamamlandı! Növbəti dəfə yeni dövr başlayacaq.',
    en: 'Pack completed! The next session starts a new cycle.',
    ru: 'Сборник пройден! В следующий раз начнётся новый круг.',
  },
  byTopic: { az: 'Mövzular üzrə', en: 'By topic', ru: 'По темам' },
  allTopics: {
    az: 'Bütün mövzular ({{number}})',
    en: 'All topics ({{number}})',
    ru: 'Все темы ({{number}})',
  },
  fewerTopics: { az: 'Daha az', en: 'Show fewer', ru: 'Свернуть' },
  questions: { az: 'Suallar', en: 'Questions', ru: 'Вопросы' },
  all: { az: 'Hamısı ({{number}})', en: 'All ({{number}})', ru: 'Все ({{number}})' },
  mistakes: { az: 'Səhvlər ({{number}})', en: 'Mistakes ({{number}})', ru: 'Ошибки ({{number}})' },
  question: { az: 'Sual {{number}}', en: 'Question {{number}}', ru: 'Вопрос {{number}}' },
  right: { az: 'Düzgün', en: 'Right', ru: 'Верно' },
  wrong: { az: 'Səhv', en: 'Wrong', ru: 'Неверно' },
  blank: { az: 'Cavabsız', en: 'Unanswered', ru: 'Без ответа' },
  chosenAnswer: { az: 'Seçilən cavab', en: 'Chosen answer', ru: 'Выбранный ответ' },
  rightAnswer: { az: 'Düzgün cavab', en: 'Right answer', ru: 'Верный ответ' },
  explanation: { az: 'İzah', en: 'Explanation', ru: 'Объяснение' },
});
