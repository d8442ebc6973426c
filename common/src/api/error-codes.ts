/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS_CODES = {
  invalid_request: 400,
  invalid_code: 400,
  code_expired: 400,
  upload_incomplete: 400,
  media_damaged: 400,
  video_too_long: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_verified: 403,
  not_found: 404,
  invalid_status_change: 409,
  incident_closed: 409,
  unseen_request: 409,
  request_cancelled: 409,
  no_active_assignment: 409,
  unit_already_assigned: 409,
  unit_off_duty: 409,
  incident_already_assigned: 409,
  incident_already_linked: 409,
  unit_busy: 409,
  unit_name_taken: 409,
  station_in_use: 409,
  profile_incomplete: 409,
  alert_ended: 409,
  too_many_hotlines: 409,
  already_verified: 409,
  photos_missing: 409,
  review_outdated: 409,
  last_dispatcher: 409,
  last_crew_member: 409,
  user_has_open_incident: 409,
  media_limit_reached: 409,
  payload_too_large: 413,
  photo_too_large: 413,
  video_too_large: 413,
  too_many_pixels: 413,
  unsupported_media_type: 415,
  not_a_photo: 415,
  not_a_video: 415,
  heic_not_supported: 415,
  range_not_satisfiable: 416,
  rate_limited: 429,
  too_many_attempts: 429,
  internal_error: 500,
  service_unavailable: 503,
  sms_unavailable: 503,
  insufficient_storage: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

/** The invalid `field`, or the current state that a request conflicts with. */
export type ErrorDetails = Record<string, string | number | null>;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  details?: ErrorDetails;
}
