import type { DeviceNotice } from './deviceNotice';

/** A push vendor's client. An entry point may hand one in; without it, notices come by socket. */
export interface PushService {
  /** Answers whether pushes are allowed. Called once the system's own permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Answers with the token by which the server's `PushSender` reaches this device. */
  registerToken(): Promise<string>;
  /** Reports the pushes that arrive while the app runs. Answers with the function that stops. */
  onReceive(handler: (notice: DeviceNotice) => void): () => void;
}
