export { SessionStore } from './sessionStore';
export type { SessionGrant, SessionUser } from './sessionStore';
export { TokenRevocations } from './tokenRevocations';
