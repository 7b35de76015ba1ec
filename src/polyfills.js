// What Hermes lacks: random bytes for uuid, and plural rules for i18next.
import 'intl-pluralrules';
import 'react-native-get-random-values';
