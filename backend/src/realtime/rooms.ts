import type { ClientEvents, ServerEvents } from '@evenhouse/core/contracts/socket';
import type { Server, Socket } from 'socket.io';
import type { StoredNotice } from '../models/notifications';
import type { SessionClaims } from '../services/sessions';

interface InstanceEvents {
  notices: (notices: StoredNotice[]) => void;
}

export type SocketServer = Server<ClientEvents, ServerEvents, InstanceEvents, SessionClaims>;
export type UserSocket = Socket<ClientEvents, ServerEvents, InstanceEvents, SessionClaims>;

const HOUSE_PREFIX = 'house:';

export const houseRoom = (houseId: string): string => HOUSE_PREFIX + houseId;
export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** Puts a socket in the rooms of these houses and of no other. */
export function setHouseRooms(socket: UserSocket, houseIds: string[]): void {
  const wanted = houseIds.map(houseRoom);
  for (const room of socket.rooms) {
    if (room.startsWith(HOUSE_PREFIX) && !wanted.includes(room)) void socket.leave(room);
  }
  void socket.join(wanted);
}
