export { formatAgo, formatDay, formatMoment, formatMonth, formatTime } from './formatDate';
export {
  chooseLanguage,
  currentLanguage,
  currentLocale,
  t,
  useLanguage,
  type TextKey,
} from './translate';
