create table blocks (
  id uuid primary key default gen_random_uuid(),
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  -- Set for a block of "Anonymous", which covers that one post.
  post_id uuid,
  persona_id uuid not null generated always as (coalesce(post_id, blocked_id)) stored,
  created_at timestamptz not null,
  unique (blocker_id, persona_id)
);

create index on blocks (blocked_id);

create trigger announce after insert or delete on blocks
for each row execute function announce_change('blocker_id');
