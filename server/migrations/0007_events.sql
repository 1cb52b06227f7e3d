create type event_type as enum ('garage_sale', 'moving_sale', 'clear_out', 'free_food');
create type food_kind as enum ('garden', 'sealed_pantry');

create table events (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  type event_type not null,
  food_kind food_kind check ((food_kind is not null) = (type = 'free_food')),
  title text not null,
  description text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  time_zone text not null,
  address text not null,
  public_lat float8 not null,
  public_lng float8 not null,
  cover_photo_id uuid,
  anonymous boolean not null,
  persona_id uuid not null generated always as
    (case when anonymous then id else owner_id end) stored,
  allow_messages boolean not null,
  cancelled boolean not null default false,
  -- Set once the event has left the list, so that the past stays out of the indexes.
  archived boolean not null default false,
  hidden boolean not null default false,
  author_hidden boolean not null default false,
  created_at timestamptz not null
);

create index on events (owner_id, created_at);
create index events_by_place on events (public_lat, public_lng)
  where not archived;
create index events_by_start on events (starts_at, id, public_lat, public_lng) where not archived;
create index events_by_end on events (ends_at) where not archived;

create trigger announce after insert or delete on events
for each row execute function announce_change('id', 'owner_id', 'persona_id', 'public_lat', 'public_lng');

create trigger announce_update after update on events
for each row when (old.archived = new.archived)
execute function announce_change('id', 'owner_id', 'persona_id', 'public_lat', 'public_lng');

-- Who has an event in their calendar, and so hears when it changes.
create table calendar_adds (
  event_id uuid not null references events on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (event_id, user_id)
);

create index on calendar_adds (user_id);
