export const ALERTS_AND_HOTLINES_SQL = `
create table alerts (
  id uuid primary key default gen_random_uuid(),
  status text not null check (status in ('draft', 'published', 'withdrawn')),
  title text not null,
  body text not null,
  severity text not null check (severity in ('info', 'warning', 'critical')),
  center_lat double precision,
  center_lng double precision,
  radius_km double precision,
  polygons jsonb,
  village_codes text[] not null,
  expires_at timestamptz not null,
  source_name text,
  replaces_alert_id uuid references alerts,
  withdrawal_reason text
    check (withdrawal_reason in ('dispatcher', 'replaced', 'cancelled', 'all_clear')),
  created_by uuid references users on delete set null,
  published_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  check ((radius_km is null) <> (polygons is null))
);
create index alerts_expiry on alerts (expires_at);
create index alerts_creator on alerts (created_by);

create table alert_feed_messages (
  key text primary key,
  thread_key text not null,
  url text,
  sent_at timestamptz,
  is_superseded boolean not null,
  end_reason text check (end_reason in ('cancelled', 'all_clear')),
  alert_id uuid references alerts
);
create index alert_feed_messages_url on alert_feed_messages (url);
create index alert_feed_messages_thread on alert_feed_messages (thread_key);

create table hotlines (
  id uuid primary key default gen_random_uuid(),
  category text not null,
  label text not null,
  number text not null,
  sort_order integer not null
);
insert into hotlines (category, label, number, sort_order) values ('medical', 'Red Cross', '143', 1);

create table office_numbers (
  is_only_row boolean primary key default true check (is_only_row),
  dispatch_number text,
  sms_number text
);
`;
