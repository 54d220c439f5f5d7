import { defineMessages } from '../catalogue';

/** By the server's error code. Both parents and pupils read most, so they address nobody. */
export const errors = defineMessages({
  offline: {
    az: 'Serverlə əlaqə yoxdur. İnternet bağlantısını yoxlamaq lazımdır.',
    en: 'The server cannot be reached. Check the connection.',
    ru: 'Сервер недоступен. Нужно проверить подключение к интернету.',
  },
  timeout: {
    az: 'Server vaxtında cavab vermədi.',
    en: 'The server took too long to answer.',
    ru: 'Сервер не ответил вовремя.',
  },
  unknown: { az: 'Nəsə alınmadı.', en: 'Something went wrong.', ru: 'Что-то пошло не так.' },
  invalid_request: {
    az: 'Bəzi xanalar boşdur və ya düzgün doldurulmayıb.',
    en: 'Some fields are missing or not valid.',
    ru: 'Некоторые поля не заполнены или заполнены неверно.',
  },
  wrong_credentials: {
    az: 'Giriş məlumatları düzgün deyil.',
    en: 'The sign-in details are not right.',
    ru: 'Неверные данные для входа.',
  },
  not_signed_in: {
    az: 'Yenidən daxil olmaq lazımdır.',
    en: 'Please sign in again.',
    ru: 'Нужно войти ещё раз.',
  },
  purchase_refused: {
    az: 'Alışı təsdiqləmək olmadı. Abunəlik dəyişmədi.',
    en: 'The purchase could not be confirmed. Access is unchanged.',
    ru: 'Не удалось подтвердить покупку. Доступ не изменился.',
  },
  billing_unavailable: {
    az: 'Hazırda alış mümkün deyil. Abunəlik üçün xidmətin operatoruna müraciət edin.',
    en: 'Purchases are not available. Ask the service’s operator for access.',
    ru: 'Покупки сейчас недоступны. Обратитесь за доступом к оператору сервиса.',
  },
  forbidden: {
    az: 'Bu hesabın buna icazəsi yoxdur.',
    en: 'This account may not do that.',
    ru: 'У этого аккаунта нет на это прав.',
  },
  access_required: {
    az: 'Valideynindən abunəliyi açmasını istə',
    en: 'Ask your parent to activate access',
    ru: 'Попроси родителя активировать доступ',
  },
  not_found: {
    az: 'Bu məlumat artıq əlçatan deyil.',
    en: 'This is no longer available.',
    ru: 'Эти данные больше недоступны.',
  },
  code_invalid: {
    az: 'Kod səhvdir, istifadə olunub və ya vaxtı bitib.',
    en: 'The code is wrong, used or expired.',
    ru: 'Код неверный, уже использован или устарел.',
  },
  email_taken: {
    az: 'Bu e-poçtla artıq hesab var.',
    en: 'This e-mail already has an account.',
    ru: 'Аккаунт с этой эл. почтой уже есть.',
  },
  too_many_children: {
    az: 'Bu hesaba daha çox uşaq əlavə etmək olmur.',
    en: 'This account cannot hold more children.',
    ru: 'В этот аккаунт больше нельзя добавить детей.',
  },
  too_many_parents: {
    az: 'Bu uşağa artıq dörd valideyn qoşulub.',
    en: 'This child already has four parents.',
    ru: 'К этому ребёнку уже подключены четыре родителя.',
  },
  already_linked: {
    az: 'Bu uşağa artıq qoşulmusunuz və ya təsdiq gözləyirsiniz.',
    en: 'You are already linked to this child, or waiting for approval.',
    ru: 'Вы уже подключены к этому ребёнку или ждёте подтверждения.',
  },
  link_decided: {
    az: 'Bu sorğu üzrə artıq qərar verilib.',
    en: 'This request has already been decided.',
    ru: 'По этому запросу уже принято решение.',
  },
  transaction_used: {
    az: 'Bu alış başqa uşağa aiddir.',
    en: 'This purchase belongs to another child.',
    ru: 'Эта покупка относится к другому ребёнку.',
  },
  round_done: {
    az: 'Bu fənn üzrə bugünkü raund bitib.',
    en: 'Today’s round in this subject is finished.',
    ru: 'Сегодняшний раунд по этому предмету завершён.',
  },
  round_open: {
    az: 'Əvvəlcə bugünkü raund bitməlidir: orada eyni suallardan var.',
    en: 'Today’s round must be finished first: it has some of the same questions.',
    ru: 'Сначала нужно завершить сегодняшний раунд: в нём есть те же вопросы.',
  },
  attempt_open: {
    az: 'Bu test hələ bitməyib.',
    en: 'This test is not finished yet.',
    ru: 'Этот тест ещё не завершён.',
  },
  attempt_finished: {
    az: 'Bu test artıq bitib.',
    en: 'This test has ended.',
    ru: 'Этот тест уже завершён.',
  },
  retake_unavailable: {
    az: 'Yalnız dünən bitmiş raundları təkrarlamaq olar.',
    en: 'Only yesterday’s finished rounds can be taken again.',
    ru: 'Повторить можно только раунды, завершённые вчера.',
  },
  no_questions: { az: 'Hələ sual yoxdur', en: 'No questions yet', ru: 'Вопросов пока нет' },
  too_large: {
    az: 'Göndərilən məlumat çox böyükdür.',
    en: 'That is too much to send at once.',
    ru: 'Слишком много данных для отправки.',
  },
  unsupported_type: {
    az: 'Server sorğunu oxuya bilmədi.',
    en: 'The server could not read the request.',
    ru: 'Сервер не смог прочитать запрос.',
  },
  sign_in_locked: {
    az: 'Şifrə çox dəfə səhv yazıldı. Giriş 15 dəqiqəlik bağlanıb.',
    en: 'Too many wrong passwords. Sign-in is locked for 15 minutes.',
    ru: 'Слишком много неверных паролей. Вход закрыт на 15 минут.',
  },
  too_many_attempts: {
    az: 'Çox sayda səhv cəhd oldu. Bir az sonra yenidən yoxlayın.',
    en: 'Too many wrong tries. Try again later.',
    ru: 'Слишком много неверных попыток. Попробуйте позже.',
  },
  rate_limited: {
    az: 'Sorğu çox oldu. Bir dəqiqə gözləmək lazımdır.',
    en: 'Too many requests. Try again in a minute.',
    ru: 'Слишком много запросов. Нужно подождать минуту.',
  },
  server_error: {
    az: 'Serverdə xəta baş verdi.',
    en: 'Something went wrong on the server.',
    ru: 'На сервере произошла ошибка.',
  },
  unavailable: {
    az: 'Server müvəqqəti işləmir.',
    en: 'The server is not available just now.',
    ru: 'Сервер временно недоступен.',
  },
});

/** By the fault of one field. */
export const faults = defineMessages({
  required: { az: 'Bu xana doldurulmalıdır', en: 'This is needed', ru: 'Это поле нужно заполнить' },
  invalid: { az: 'Bu dəyər uyğun deyil', en: 'This is not valid', ru: 'Недопустимое значение' },
  too_short: { az: 'Çox qısadır', en: 'This is too short', ru: 'Слишком коротко' },
  too_long: { az: 'Çox uzundur', en: 'This is too long', ru: 'Слишком длинно' },
  atLeast: {
    az: 'Ən azı {{count}} simvol',
    en: { one: 'At least {{count}} character', other: 'At least {{count}} characters' },
    ru: {
      one: 'Минимум {{count}} символ',
      few: 'Минимум {{count}} символа',
      many: 'Минимум {{count}} символов',
    },
  },
  atMost: {
    az: 'Ən çoxu {{count}} simvol',
    en: { one: 'At most {{count}} character', other: 'At most {{count}} characters' },
    ru: {
      one: 'Максимум {{count}} символ',
      few: 'Максимум {{count}} символа',
      many: 'Максимум {{count}} символов',
    },
  },
  invalid_email: {
    az: 'E-poçtu ad@example.com şəklində yazın',
    en: 'Enter an e-mail such as name@example.com',
    ru: 'Введите адрес вида name@example.com',
  },
  invalid_phone: {
    az: 'Telefon nömrəsi düzgün deyil',
    en: 'This phone number is not valid',
    ru: 'Неверный номер телефона',
  },
  invalid_login_id: {
    az: 'ID 8 rəqəmdən ibarətdir',
    en: 'The ID has 8 digits',
    ru: 'В ID должно быть 8 цифр',
  },
  wrong_password: { az: 'Şifrə səhvdir', en: 'The password is not right', ru: 'Неверный пароль' },
});
