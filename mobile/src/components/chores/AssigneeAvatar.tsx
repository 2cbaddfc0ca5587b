import type { ReactElement } from 'react';
import { IconTile } from '../ui/IconTile';
import { MemberAvatar } from '../ui/MemberAvatar';

export function AssigneeAvatar({ userId }: { userId: string | null }): ReactElement {
  return userId ? <MemberAvatar userId={userId} /> : <IconTile round name="help" tone="neutral" />;
}
