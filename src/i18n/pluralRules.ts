// Hermes has no Intl.PluralRules, and i18next would then get Russian plurals wrong.
import 'intl-pluralrules';
