import { defineMessages } from '../../catalogue';

export const links = defineMessages({
  title: { az: 'Qoşulmuş valideynlər', en: 'Linked parents', ru: 'Родители' },
  intro: {
    az: 'Qoşulmuş valideyn nəticələri və abunəliyi görür, amma heç nəyi dəyişə bilmir. İkinci ödəniş lazım deyil.',
    en: 'A linked parent sees results and access, and can change nothing. No second payment is needed.',
    ru: 'Подключённый родитель видит результаты и доступ, но ничего не может менять. Платить второй раз не нужно.',
  },
  count: {
    az: 'Valideynlər: {{number}} / {{most}}',
    en: 'Parents: {{number}} of {{most}}',
    ru: 'Родители: {{number}} из {{most}}',
  },
  you: { az: 'Siz', en: 'You', ru: 'Вы' },
  asks: {
    az: 'Nəticələri görmək istəyir',
    en: 'Asks to see the results',
    ru: 'Просит доступ к результатам',
  },
  askedAt: { az: 'Sorğu: {{time}}', en: 'Asked {{time}}', ru: 'Запрос: {{time}}' },
  approve: { az: 'Təsdiqlə', en: 'Approve', ru: 'Одобрить' },
  decline: { az: 'Rədd et', en: 'Decline', ru: 'Отклонить' },
  revoke: { az: 'Ayır', en: 'Revoke', ru: 'Отключить' },
  revokeTitle: { az: 'Valideyn ayrılsın?', en: 'Revoke this link?', ru: 'Отключить родителя?' },
  revokeMessage: {
    az: '{{name}} nəticələri artıq görməyəcək.',
    en: '{{name}} stops seeing the results at once.',
    ru: '{{name}} сразу перестанет видеть результаты.',
  },
  share: { az: 'Qoşulma kodunu paylaş', en: 'Share link code', ru: 'Пригласить родителя' },
  stepSend: {
    az: 'Kodu digər valideynə göndərin.',
    en: 'Send the code to the other parent.',
    ru: 'Отправьте код другому родителю.',
  },
  stepEnter: {
    az: 'O, öz hesabında «Uşağa qoşul» seçib kodu yazır.',
    en: 'In their own account, they pick “Link a child” and enter it.',
    ru: 'В своём аккаунте он выбирает «Подключиться к ребёнку» и вводит код.',
  },
  stepApprove: {
    az: 'Siz sorğunu təsdiqləyirsiniz.',
    en: 'You approve the request.',
    ru: 'Вы одобряете запрос.',
  },
  codeRules: {
    az: 'Kod bir dəfə işləyir və 24 saat keçərlidir. Yeni kod əvvəlkini ləğv edir.',
    en: 'A code works once, within 24 hours. A new code cancels the last.',
    ru: 'Код действует один раз в течение 24 часов. Новый код отменяет прежний.',
  },
  code: { az: 'Qoşulma kodu', en: 'Link code', ru: 'Код подключения' },
  makeAnother: { az: 'Yeni kod yarat', en: 'Make a new code', ru: 'Создать новый код' },
  validUntil: {
    az: 'Bitmə vaxtı: {{time}}',
    en: 'Valid until {{time}}',
    ru: 'Действует до {{time}}',
  },
  linkChild: { az: 'Uşağa qoşul', en: 'Link a child', ru: 'Подключиться к ребёнку' },
  linkIntro: {
    az: 'Uşağı digər valideyn artıq əlavə edib? Ondan {{length}} simvolluq kodu istəyin: kod uşağın səhifəsində, «Qoşulmuş valideynlər» bölməsindədir.',
    en: 'Has another parent added your child already? Ask them for the {{length}}-character code, under “Linked parents” on the child’s page.',
    ru: 'Ребёнка уже добавил другой родитель? Попросите у него код из {{length}} символов: он в разделе «Родители» на странице ребёнка.',
  },
  send: { az: 'Sorğu göndər', en: 'Send the request', ru: 'Отправить запрос' },
  waiting: { az: 'Təsdiq gözlənilir', en: 'Waiting for approval', ru: 'Ожидает подтверждения' },
  waitingMessage: {
    az: 'Digər valideyn təsdiqləyən kimi uşaq ailənizdə görünəcək.',
    en: 'The child appears in your family as soon as the other parent approves.',
    ru: 'Ребёнок появится в вашей семье, как только другой родитель одобрит запрос.',
  },
  withdraw: { az: 'Sorğunu geri götür', en: 'Withdraw the request', ru: 'Отозвать запрос' },
  declined: { az: 'Sorğu rədd edildi', en: 'The request was declined', ru: 'Запрос отклонён' },
  dismiss: { az: 'Gizlət', en: 'Dismiss', ru: 'Скрыть' },
  leaveChild: { az: 'Bağlantını ləğv et', en: 'Unlink this child', ru: 'Отключиться от ребёнка' },
  leaveMessage: {
    az: 'Nəticələri artıq görməyəcəksiniz. Qayıtmaq üçün yeni kod lazım olacaq.',
    en: 'You will stop seeing the results. Coming back takes a new code.',
    ru: 'Вы перестанете видеть результаты. Чтобы вернуться, понадобится новый код.',
  },
  leaveTitle: {
    az: 'Bağlantı ləğv edilsin?',
    en: 'Unlink this child?',
    ru: 'Отключиться от ребёнка?',
  },
  leave: { az: 'Ayrıl', en: 'Unlink', ru: 'Отключиться' },
});
