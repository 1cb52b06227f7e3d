create type plan as enum ('monthly', 'yearly');

-- What the store has signed, under the store's own ids. These rows name nobody once
-- the account is deleted, and stay so that a refunded purchase can't be replayed.
create table subscriptions (
  id text primary key,
  holder_id uuid references users on delete set null
);

create index on subscriptions (holder_id);

create table store_transactions (
  id text primary key,
  subscription_id text not null references subscriptions,
  plan plan not null,
  purchased_at timestamptz not null,
  expires_at timestamptz not null,
  revoked boolean not null,
  signed_at timestamptz not null,
  -- What happens when this period ends, which the store signs separately.
  auto_renews boolean not null default true,
  grace_until timestamptz,
  renewal_signed_at timestamptz not null default '-infinity'
);

create index on store_transactions (subscription_id, purchased_at);

create table saved_filters (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  name text not null,
  radius_km float8 not null,
  categories category[] not null,
  conditions item_condition[] not null,
  recency_hours int,
  created_at timestamptz not null
);

create index on saved_filters (user_id, created_at);

create type alert_centre as enum ('current', 'home');

create table alert_rules (
  user_id uuid primary key references users on delete cascade,
  centre alert_centre not null,
  lat float8 not null,
  lng float8 not null,
  radius_km float8 not null,
  categories category[] not null,
  enabled boolean not null,
  -- The box around the circle, and its other half if it crosses longitude 180.
  bounds box not null,
  far_bounds box
);

-- These two hold all that matching reads, so it visits neither table.
create index alert_rules_by_bounds on alert_rules using gist (bounds)
  include (user_id, lat, lng, radius_km, categories) where enabled;
create index subscribers on users (id, pro_expires_at) where pro_expires_at is not null;

create index on alert_rules using gist (far_bounds) where far_bounds is not null;

-- `item_id` has no foreign key, so an alert counts towards the cap after its item has gone.
create table sent_alerts (
  user_id uuid not null references alert_rules on delete cascade,
  item_id uuid not null,
  sent_at timestamptz not null,
  primary key (user_id, item_id) include (sent_at)
);

create index on sent_alerts (sent_at);
