create type request_status as enum ('open', 'fulfilled', 'closed');

create table requests (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  persona_id uuid not null generated always as (owner_id) stored,
  title text not null,
  match_words text[] not null,
  category category not null,
  note text not null,
  -- The true place, which only the owner may learn.
  lat float8 not null,
  lng float8 not null,
  -- What everyone else sees, and all that searches read.
  public_lat float8 not null,
  public_lng float8 not null,
  approx_address text not null,
  status request_status not null default 'open',
  -- The row stays, because a deleted post still counts towards the posting limit.
  deleted boolean not null default false,
  hidden boolean not null default false,
  author_hidden boolean not null default false,
  created_at timestamptz not null
);

create index on requests (owner_id, created_at);
create index requests_by_place on requests (public_lat, public_lng)
  where status = 'open' and not deleted;
create index requests_by_age on requests (created_at, id, public_lat, public_lng)
  where status = 'open' and not deleted;

create trigger announce after insert or update or delete on requests
for each row execute function announce_change('id', 'owner_id', 'persona_id', 'public_lat', 'public_lng');
