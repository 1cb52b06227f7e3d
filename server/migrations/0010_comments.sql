create table comments (
  id uuid primary key,
  parent_type post_type not null check (parent_type <> 'request'),
  parent_id uuid not null,
  author_id uuid references users on delete set null,
  body text not null,
  -- The row stays, for the moderator and because it counts towards the limit.
  deleted boolean not null default false,
  hidden boolean not null default false,
  author_hidden boolean not null default false,
  shown boolean not null generated always as
    (not (deleted or hidden or author_hidden)) stored,
  created_at timestamptz not null
);

create index on comments (parent_id, created_at, id);
create index on comments (author_id, created_at);

create trigger announce
after insert or update of author_id, deleted, hidden, author_hidden on comments
for each row execute function announce_change('id');
