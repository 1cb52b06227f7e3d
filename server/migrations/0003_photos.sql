create type photo_parent as enum ('item', 'event', 'user');

create table photos (
  id uuid primary key default gen_random_uuid(),
  -- No cascade: `deletePhotos` also queues the removal of the files.
  owner_id uuid not null references users,
  parent_type photo_parent,
  parent_id uuid,
  position int not null default 0,
  -- Shared by a photo's copies, which "Post again" makes.
  storage_path text not null,
  width int not null,
  height int not null,
  created_at timestamptz not null
);

create index on photos (parent_id, position);
create index on photos (owner_id);
create index on photos (storage_path);
create index photos_unattached on photos (created_at) where parent_id is null;

-- The last day's uploads, which count towards the limit even once deleted.
create table uploads (
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null
);

create index on uploads (user_id, created_at);
