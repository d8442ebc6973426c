export const PUBLIC = 'public';
export const ALL_ROLES = ['citizen', 'dispatcher', 'responder'];
export const STAFF = ['dispatcher', 'responder'];
export const CITIZEN = ['citizen'];
export const DISPATCHER = ['dispatcher'];
export const RESPONDER = ['responder'];
