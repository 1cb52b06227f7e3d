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
  hidden boolean not null default false,
  author_hidden boolean not null default false,
  created_at timestamptz not null
);

create index on events (owner_id, created_at);
