-- No key ties a thread to its post, which it outlives.
create table threads (
  id uuid primary key default gen_random_uuid(),
  parent_type post_type not null,
  parent_id uuid not null,
  owner_id uuid references users on delete set null,
  other_id uuid references users on delete set null,
  -- Once true, the thread carries on even with the post's messages off.
  owner_wrote boolean not null default false,
  first_message_at timestamptz,
  last_message_at timestamptz,
  unique (parent_id, other_id)
);

create index on threads (owner_id, last_message_at, id);
create index on threads (other_id, last_message_at, id);
create index on threads (parent_id, first_message_at, id);

create trigger announce after update of owner_id, other_id on threads
for each row execute function announce_change('id', 'owner_id', 'other_id');

-- Each thread twice: once as each of its two people has it.
create view thread_sides as
select *, owner_id as user_id, other_id as counterpart_id, true as owns_post from threads
union all
select *, other_id, owner_id, false from threads;

create type message_kind as enum (
  'text', 'address', 'reserved', 'released', 'free_again', 'taken'
);

create table messages (
  id uuid primary key,
  thread_id uuid not null references threads on delete cascade,
  sender_id uuid references users on delete set null,
  recipient_id uuid references users on delete set null,
  kind message_kind not null default 'text',
  body text not null,
  -- A shared address, until it is withdrawn.
  address text,
  lat float8,
  lng float8,
  pickup_at timestamptz,
  -- The sender's idempotency key, by which their phone knows its own message.
  send_key text,
  hidden boolean not null default false,
  author_hidden boolean not null default false,
  shown boolean not null generated always as (not (hidden or author_hidden)) stored,
  -- Never the same twice in a thread, so it is also the order of sending.
  created_at timestamptz not null,
  read_at timestamptz,
  check (num_nulls(address, lat, lng) in (0, 3))
);

create index on messages (thread_id, created_at, id);
create index on messages (sender_id, created_at);
create index on messages (recipient_id);
create index messages_unread on messages (recipient_id, thread_id)
  where read_at is null and shown;
create unique index messages_shared_address on messages (thread_id)
  where address is not null;

create trigger announce
after insert or update of address, hidden, author_hidden on messages
for each row execute function announce_change('id', 'thread_id', 'sender_id', 'recipient_id');

create table reservations (
  item_id uuid primary key references items on delete cascade,
  thread_id uuid not null unique references threads on delete cascade,
  pickup_at timestamptz,
  -- Cleared once the collector has been reminded.
  remind_at timestamptz
);

create index on reservations (remind_at) where remind_at is not null;

-- Others learn that an item is reserved from the item, and never for whom.
create function flag_reserved_item() returns trigger language plpgsql as $$
begin
  update items set reserved = (tg_op = 'INSERT')
  where id = coalesce(new.item_id, old.item_id);
  return null;
end $$;

create trigger flag_item after insert or delete on reservations
for each row execute function flag_reserved_item();
