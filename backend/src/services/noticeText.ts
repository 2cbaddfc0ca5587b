import type { AppNotification } from '@evenhouse/core/contracts/notifications';
import type { Language } from '@evenhouse/core/locales/languages';
import { describeNotice } from '@evenhouse/core/notices/describeNotice';
import type { StoredNotice } from '../models/notifications';
import { translator } from './translate';

export function presentNotice(notice: StoredNotice, language: Language): AppNotification {
  const { id, houseId, houseName, kind, category, key, subject, createdAt, read } = notice;
  const text = describeNotice(notice, { t: translator(language), locale: language });
  return { id, houseId, houseName, kind, category, key, subject, createdAt, read, ...text };
}
