export { formatAgo, formatDay, formatMoment, formatMonth, formatTime } from './formatDate';
export { formatNumber, formatPercent } from './formatNumber';
export {
  chooseLanguage,
  currentLanguage,
  currentLocale,
  t,
  useLanguage,
  type TextKey,
} from './translate';
