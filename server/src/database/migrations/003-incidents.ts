export const INCIDENTS_SQL = `
create table incidents (
  id uuid primary key default gen_random_uuid(),
  number integer not null unique generated always as identity (start with 1001),
  public_id uuid not null default gen_random_uuid(),
  is_hidden boolean not null default false,
  reporter_id uuid references users on delete set null,
  channel text not null default 'app' check (channel in ('app', 'hotline', 'radio', 'sms')),
  is_reporter_at_scene boolean not null,
  contact_name text,
  contact_phone text,
  type text not null check (type in ('unspecified', 'medical', 'fire', 'rescue', 'disaster')),
  description text,
  people_affected integer,
  lat double precision not null,
  lng double precision not null,
  accuracy_m double precision,
  location_source text not null,
  located_at timestamptz not null,
  village_code text references villages,
  is_mocked_location boolean not null,
  status text not null default 'submitted',
  outcome text,
  attention_reason text,
  attention_at timestamptz,
  is_urgent boolean not null default false,
  has_road_access boolean not null default true,
  handler_id uuid references users on delete set null,
  primary_incident_id uuid references incidents check (primary_incident_id <> id),
  requested_at timestamptz not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  acknowledged_at timestamptz,
  dispatched_at timestamptz,
  arrived_at timestamptz,
  closed_at timestamptz,
  check ((closed_at is not null) = (status in ('resolved', 'cancelled', 'false_alarm')))
);
create unique index incidents_one_open_per_reporter on incidents (reporter_id)
  where closed_at is null;
create index incidents_open on incidents (number) where closed_at is null;
create index incidents_reporter on incidents (reporter_id, number);
create index incidents_created on incidents (created_at, number);
-- Partial, so that a new SOS adds an entry to none of these.
create index incidents_handler on incidents (handler_id) where handler_id is not null;
create index incidents_primary on incidents (primary_incident_id)
  where primary_incident_id is not null;
create index incidents_contact_phone on incidents (contact_phone) where contact_phone is not null;

-- The last time that each dispatcher was told of unacknowledged incidents.
create table escalations (
  user_id uuid primary key references users on delete cascade,
  sent_at timestamptz not null
);

-- A row without incident_id is a cancellation that arrived before its request.
create table incident_requests (
  user_id uuid not null references users on delete cascade,
  request_id text not null,
  incident_id uuid references incidents,
  is_active boolean not null default false,
  primary key (user_id, request_id)
);

create table incident_updates (
  id uuid not null default gen_random_uuid(),
  incident_id uuid not null references incidents,
  sequence bigint generated always as identity,
  author_id uuid references users on delete set null,
  author_role text,
  kind text not null,
  status text,
  report_type text,
  text text,
  visibility text not null default 'everyone' check (visibility in ('everyone', 'staff')),
  unit_id uuid references units,
  lat double precision,
  lng double precision,
  created_at timestamptz not null,
  primary key (incident_id, sequence)
);
create index incident_updates_author on incident_updates (author_id);

create table reporter_positions (
  incident_id uuid primary key references incidents,
  lat double precision not null,
  lng double precision not null,
  accuracy_m double precision,
  recorded_at timestamptz not null
);

create table assignments (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  incident_id uuid not null references incidents,
  unit_id uuid not null references units,
  assigned_by uuid references users on delete set null,
  status text not null default 'dispatched',
  estimate jsonb,
  dispatcher_arrival_at timestamptz,
  dispatcher_eta_minutes integer,
  end_reason text,
  created_at timestamptz not null,
  ended_at timestamptz,
  received_at timestamptz,
  is_receipt_overdue boolean not null default false,
  position_due_at timestamptz,
  destination jsonb,
  outcome text,
  check ((ended_at is null) = (end_reason is null))
);
create unique index assignments_one_active_per_unit on assignments (unit_id)
  where ended_at is null;
create index assignments_incident on assignments (incident_id);
create index assignments_assigned_by on assignments (assigned_by);
`;
