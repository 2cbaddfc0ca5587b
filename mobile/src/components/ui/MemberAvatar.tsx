import type { ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { Avatar } from './Avatar';

interface MemberAvatarProps {
  userId: string;
  size?: number;
}

/** A housemate's photo, or their initials on the colour that is theirs throughout the house. */
export function MemberAvatar({ userId, size }: MemberAvatarProps): ReactElement {
  const { members, nameOf } = useHouse();
  const place = members.findIndex((member) => member.userId === userId);
  const member = members[place];
  return (
    <Avatar
      name={nameOf(userId)}
      url={member?.avatarUrl}
      size={size}
      colorIndex={place}
      former={member?.status !== 'active'}
    />
  );
}
