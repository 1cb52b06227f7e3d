create type auth_provider as enum ('apple', 'google');

create table users (
  id uuid primary key default gen_random_uuid(),
  auth_provider auth_provider not null,
  auth_subject text not null,
  -- What the provider needs to revoke the sign-in when the account is deleted.
  revocation_token text,
  display_name text not null default '',
  avatar_photo_id uuid,
  home_lat float8,
  home_lng float8,
  home_suburb text not null default '',
  pro_expires_at timestamptz,
  hidden boolean not null default false,
  created_at timestamptz not null,
  unique (auth_provider, auth_subject)
);

create trigger announce after update on users
for each row when (old.pro_expires_at is distinct from new.pro_expires_at)
execute function announce_change('id');

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  push_token text unique,
  last_used_at timestamptz not null
);

create index on sessions (user_id);
create index on sessions (last_used_at);

create trigger announce after delete on sessions
for each row execute function announce_change('user_id');

create table idempotency_keys (
  user_id uuid not null references users on delete cascade,
  key text not null,
  record_id uuid not null,
  primary key (user_id, key)
);
