/** The acknowledgement of a command sent as a socket event. */
export type SocketAck = { error: { status: number; code: string; message: string } } | object;

/** The `connect_error` message for a missing or revoked session. */
export const SOCKET_UNAUTHORIZED_MESSAGE = "unauthorized";
