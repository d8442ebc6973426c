export const MEDIA_SQL = `
create table media (
  id uuid primary key,
  incident_id uuid not null references incidents,
  uploader_id uuid references users on delete set null,
  kind text not null check (kind in ('photo', 'video')),
  storage_key text not null,
  size_bytes integer not null,
  duration_ms integer,
  upload_state text not null check (upload_state in ('queued', 'uploading', 'done', 'failed')),
  reserved_at timestamptz not null,
  created_at timestamptz not null
);
create index media_incident on media (incident_id);
create index media_uploader on media (uploader_id);
create index media_unfinished on media (reserved_at) where upload_state <> 'done';
`;
