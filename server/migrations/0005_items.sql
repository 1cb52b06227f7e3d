create type item_condition as enum ('as_new', 'good', 'worn', 'needs_repair');
create type location_type as enum ('kerb', 'home');
create type item_status as enum ('active', 'taken', 'expired', 'removed');

create table items (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  title text not null,
  description text not null,
  search_words tsvector not null,
  -- Requests are matched on the title alone.
  title_words text[] not null default '{}',
  category category not null,
  condition item_condition not null,
  location_type location_type not null,
  -- The true place, which only the owner may learn of a home.
  lat float8 not null,
  lng float8 not null,
  address text not null,
  -- What everyone else sees, and all that searches read.
  public_lat float8 not null,
  public_lng float8 not null,
  approx_address text not null,
  cover_photo_id uuid,
  anonymous boolean not null,
  -- Who the post appears to come from, as blocks see it.
  persona_id uuid not null generated always as
    (case when anonymous then id else owner_id end) stored,
  allow_messages boolean not null,
  status item_status not null default 'active',
  reserved boolean not null default false,
  extended boolean not null default false,
  expiry_reminded boolean not null default false,
  -- The count of its rows in `gone_reports`, kept here so that a report is live.
  gone_reports int not null default 0,
  still_there_at timestamptz,
  taken_at timestamptz,
  hidden boolean not null default false,
  author_hidden boolean not null default false,
  created_at timestamptz not null,
  expires_at timestamptz not null
);

create index on items (owner_id, created_at, id);
create index items_by_expiry on items (expires_at) where status = 'active';
create index items_to_remind on items (location_type, expires_at)
where status = 'active' and not expiry_reminded;

create table gone_reports (
  item_id uuid not null references items on delete cascade,
  reporter_id uuid not null references users on delete cascade,
  reported_at timestamptz not null,
  primary key (item_id, reporter_id)
);

create index on gone_reports (reporter_id);
