export const ROAD_CLOSURES_SQL = `
-- A closure holds coordinates and no edge id, so it stays valid after the province is re-imported.
create table road_closures (
  id uuid primary key default gen_random_uuid(),
  lat double precision not null,
  lng double precision not null,
  road_name text,
  is_one_way boolean not null,
  geometry jsonb not null,
  reason text not null check (reason in ('flood', 'landslide', 'debris', 'damage', 'other')),
  closed_until timestamptz not null
);
create unique index road_closures_one_per_section on road_closures (md5(geometry::text));
create index road_closures_expiry on road_closures (closed_until);
`;
