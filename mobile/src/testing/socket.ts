import { EventEmitter } from 'node:events';

/** Stands for the server's end of every socket, and for Socket.IO's connection manager. */
export const socketEvents = new EventEmitter();

export function io() {
  return {
    active: true,
    io: socketEvents,
    on: socketEvents.on.bind(socketEvents),
    disconnect: () => socketEvents.removeAllListeners(),
  };
}
