import type { ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import type { FieldProps } from './Field';
import { MemberAvatar } from './MemberAvatar';
import { OptionPicker } from './OptionPicker';
import type { Option } from './OptionSheet';

interface MemberPickerProps<Value> extends FieldProps {
  value: Value;
  onChange: (userId: Value) => void;
  /** The active members, unless given. The current value is always among the choices. */
  members?: readonly { userId: string }[];
  /** Adds a first choice whose value is `null`. */
  noneLabel?: string;
  disabled?: boolean;
}

export function MemberPicker<Value extends string | null>({
  members,
  noneLabel,
  ...picker
}: MemberPickerProps<Value>): ReactElement {
  const { activeMembers, me, nameOf } = useHouse();
  const userIds = new Set((members ?? activeMembers).map((member) => member.userId));
  if (picker.value) userIds.add(picker.value);

  const options = [...userIds].map((userId): Option<string | null> => ({
    value: userId,
    label: nameOf(userId),
    detail: userId === me.userId ? t('common.you') : undefined,
    leading: <MemberAvatar userId={userId} size={28} />,
  }));
  if (noneLabel) options.unshift({ value: null, label: noneLabel });
  return <OptionPicker {...picker} options={options as Option<Value>[]} />;
}
