import type { House } from '@evenhouse/core/contracts/house';
import type { Member } from '@evenhouse/core/contracts/member';
import type { Db } from '../config/database';

export const HOUSE_COLUMNS = `h.id, h.name, h.currency, h.time_zone AS "timeZone", h.address,
  h.wifi_note AS "wifiNote", h.rules, h.invite_code AS "inviteCode",
  h.invite_code_expires_at AS "inviteCodeExpiresAt", h.created_by AS "createdBy",
  h.created_at AS "createdAt", h.version`;

export function lockHouse(
  db: Db,
  houseId: string,
): Promise<(House & { members: Member[] }) | undefined> {
  return db.maybeOne(
    `WITH h AS MATERIALIZED (SELECT * FROM houses WHERE id = $1 FOR NO KEY UPDATE)
     SELECT ${HOUSE_COLUMNS}, current_members(h.id) AS members FROM h`,
    [houseId],
  );
}
