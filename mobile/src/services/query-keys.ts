export const ALERTS_KEY = 'alerts';
export const CREW_STATE_KEY = 'crew-state';
export const CURRENT_USER_KEY = 'current-user';
export const HOTLINES_KEY = 'hotlines';
/** Followed by the incident's id. Everything under that prefix refetches when it changes. */
export const INCIDENT_KEY = 'incident';
export const INCIDENT_LIST_KEY = 'incidents';
/** Queries under this key change only with a new import, so polling skips them. */
export const PROVINCE_KEY = 'province';
/** These hold other people's identities, so none is stored on the phone. */
export const REVIEWS_KEY = 'reviews';
export const ROAD_CLOSURES_KEY = 'road-closures';
export const STAFF_KEY = 'staff';
export const UNITS_KEY = 'units';
export const UNIT_LIST_KEY = [UNITS_KEY, 'list'];
