create type request_status as enum ('open', 'fulfilled', 'closed');

create table requests (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  persona_id uuid not null generated always as (owner_id) stored,
  title text not null,
  category category not null,
  note text not null,
  lat float8 not null,
  lng float8 not null,
  public_lat float8 not null,
  public_lng float8 not null,
  status request_status not null default 'open',
  -- The row stays, because a deleted post still counts towards the posting limit.
  deleted boolean not null default false,
  hidden boolean not null default false,
  author_hidden boolean not null default false,
  created_at timestamptz not null
);

create index on requests (owner_id, created_at);
