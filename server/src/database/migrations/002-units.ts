export const UNITS_SQL = `
create table stations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  lat double precision not null,
  lng double precision not null
);

create table units (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  kind text not null check (kind in ('ambulance', 'fire', 'rescue', 'boat')),
  plate text not null,
  station_id uuid references stations,
  is_on_duty boolean not null default false,
  retired_at timestamptz,
  check ((station_id is null) = (retired_at is not null))
);

create table crew_members (
  user_id uuid primary key references users on delete cascade,
  unit_id uuid not null references units
);
create index crew_members_unit on crew_members (unit_id);

create table unit_positions (
  unit_id uuid primary key references units,
  reporting_user_id uuid references users on delete set null,
  lat double precision not null,
  lng double precision not null,
  heading_deg double precision,
  speed_kph double precision,
  recorded_at timestamptz not null,
  received_at timestamptz not null
);

create table trail_positions (
  unit_id uuid not null references units,
  lat double precision not null,
  lng double precision not null,
  reported_at timestamptz not null,
  recorded_at timestamptz not null,
  received_at timestamptz not null,
  primary key (unit_id, reported_at)
);
create index trail_positions_recorded on trail_positions (recorded_at);
`;
