import type { Server as HttpServer } from 'node:http';
import type { ClientEvents, ServerEvents } from '@evenhouse/core/contracts/socket';
import { Server } from 'socket.io';
import type { App } from '../app';
import type { Realtime } from './realtime';

export function createRealtime(httpServer: HttpServer, _app: Omit<App, 'realtime'>): Realtime {
  const io = new Server<ClientEvents, ServerEvents>(httpServer, { transports: ['websocket'] });
  return {
    houseChanged: (houseId, _members, resources) => io.to(`house:${houseId}`).emit('house:changed', { houseId, resources }),
    userChanged: (userIds, resources) => userIds.forEach((id) => io.to(`user:${id}`).emit('user:changed', { resources })),
    memberJoined: (houseId, userId) => io.in(`user:${userId}`).socketsJoin(`house:${houseId}`),
    memberGone: (houseId, userId) => io.in(`user:${userId}`).socketsLeave(`house:${houseId}`),
    sessionsEnded: (sessionIds) => sessionIds.forEach((id) => io.in(`session:${id}`).disconnectSockets(true)),
    close: () => io.close(),
  };
}
