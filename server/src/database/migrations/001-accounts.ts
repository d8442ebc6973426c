export const ACCOUNTS_SQL = `
create table villages (
  code text primary key,
  name text not null,
  municipality text not null,
  lat double precision not null,
  lng double precision not null,
  -- Set once the province data lacks this village: the current one whose alerts it gets.
  successor_code text references villages
);

create table users (
  id uuid primary key default gen_random_uuid(),
  phone text not null unique,
  full_name text,
  birthdate date,
  village_code text references villages,
  emergency_contact_phone text,
  role text not null default 'citizen' check (role in ('citizen', 'dispatcher', 'responder')),
  verification text not null default 'unverified'
    check (verification in ('unverified', 'pending', 'verified', 'rejected')),
  review_reason text check (review_reason in ('photos', 'false_alarms', 'identity_changed')),
  review_requested_at timestamptz,
  previous_identity jsonb,
  reject_reason text,
  id_photo_key text,
  selfie_key text,
  photos_expire_at timestamptz,
  language text not null default 'en' check (language in ('en', 'fil', 'ceb')),
  is_incident_push_enabled boolean not null default true,
  is_alert_push_enabled boolean not null default true,
  consent_version integer,
  consented_at timestamptz,
  deletion_requested_at timestamptz,
  created_at timestamptz not null
);
create index users_village on users (village_code);
create index users_staff on users (role) where role <> 'citizen';
create index users_review on users (review_requested_at) where review_requested_at is not null;
create index users_photo_expiry on users (photos_expire_at) where photos_expire_at is not null;
create index users_deletion on users (id) where deletion_requested_at is not null;

-- Lower-case words without accents or punctuation.
create function get_name_words(name text) returns tsvector language sql immutable parallel safe as $$
  select to_tsvector('simple', regexp_replace(
    regexp_replace(normalize(name, nfkd), '[\\u0300-\\u036f''’]', '', 'g'), '[[:punct:]]', ' ', 'g'))
$$;
create index users_name_words on users using gin (get_name_words(full_name));

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  user_id uuid not null references users on delete cascade,
  push_token text unique,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index sessions_user on sessions (user_id);

create table sign_in_codes (
  id bigint primary key generated always as identity,
  phone text not null,
  code_hash bytea not null,
  failed_attempt_count integer not null default 0,
  is_sent boolean not null,
  used_at timestamptz,
  created_at timestamptz not null
);
create index sign_in_codes_phone on sign_in_codes (phone, id);
create index sign_in_codes_created on sign_in_codes (created_at);

create table false_alarms (
  phone_hash bytea not null,
  user_id uuid references users on delete set null,
  created_at timestamptz not null
);
create index false_alarms_phone on false_alarms (phone_hash);
create index false_alarms_user on false_alarms (user_id);
create index false_alarms_created on false_alarms (created_at);

create table audit_entries (
  id bigint primary key generated always as identity,
  actor_id uuid references users on delete set null,
  action text not null,
  subject_id uuid,
  details jsonb not null,
  created_at timestamptz not null
);
create index audit_entries_administration on audit_entries (id)
  where action !~ '^(incident|assignment)';
create index audit_entries_actor on audit_entries (actor_id);
`;
