export const NOTIFICATIONS_SQL = `
create sequence notification_ids;

create table notifications (
  id bigint not null default nextval('notification_ids'),
  user_id uuid not null references users on delete cascade,
  kind text not null,
  incident_id uuid references incidents,
  status text,
  created_at timestamptz not null,
  primary key (user_id, id)
);

-- An alert is stored once per village, not per resident. All of its rows have the same id.
create table village_notifications (
  id bigint not null,
  village_code text not null references villages,
  alert_id uuid not null references alerts on delete cascade,
  created_at timestamptz not null,
  primary key (village_code, id)
);
create index village_notifications_alert on village_notifications (alert_id);

create table inbox_read_marks (
  user_id uuid primary key references users on delete cascade,
  last_read_id bigint not null
);
`;
