import { noticeCategorySchema, type NoticeCategory } from '@evenhouse/core/contracts/notifications';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { saveProfile } from '../../api/meApi';
import { t } from '../../locales';
import { useSession } from '../../stores/session';
import { space } from '../../theme';
import { Group } from '../ui/Group';
import { toastError } from '../ui/toast';
import { ToggleRow } from '../ui/ToggleRow';
import { CATEGORY_LOOKS } from './categories';
import { PermissionHint, PermissionRow } from './PermissionRow';

function CategoryToggle({ category }: { category: NoticeCategory }): ReactElement {
  const saved = useSession((session) => session.user?.notifyPrefs[category] ?? false);
  const [saving, setSaving] = useState<boolean>();

  async function change(value: boolean): Promise<void> {
    if (saving !== undefined) return;
    setSaving(value);
    await saveProfile({ notifyPrefs: { [category]: value } }).catch(toastError);
    setSaving(undefined);
  }

  return (
    <ToggleRow
      {...CATEGORY_LOOKS[category]}
      title={t(`inbox.settings.${category}`)}
      subtitle={t(`inbox.settings.${category}Hint`)}
      value={saving ?? saved}
      onChange={change}
    />
  );
}

export function NotificationSettings(): ReactElement {
  return (
    <View style={styles.section}>
      <Group label={t('inbox.settings.title')}>
        {noticeCategorySchema.options.map((category) => (
          <CategoryToggle key={category} category={category} />
        ))}
      </Group>
      <PermissionRow />
      <PermissionHint />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
