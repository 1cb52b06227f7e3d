create type report_target as enum ('item', 'event', 'request', 'comment', 'thread');
create type report_reason as enum ('spam', 'unsafe', 'inappropriate');

create table reports (
  id uuid primary key default gen_random_uuid(),
  -- A report outlives its reporter's account: it may be why they left.
  reporter_id uuid references users on delete set null,
  target_type report_target not null,
  target_id uuid not null,
  author_id uuid references users on delete set null,
  reason report_reason not null,
  created_at timestamptz not null,
  unique (reporter_id, target_id)
);

create index on reports (target_id);
create index on reports (author_id);

create view moderation_queue as
with reported as (
  select target_type, target_id, author_id,
    array_agg(distinct reason::text) as reasons,
    count(*)::int as report_count,
    max(created_at) as last_reported_at
  from reports group by target_type, target_id, author_id
)
select target_type, target_id, content.text, reasons, report_count, last_reported_at,
  author_id, users.display_name as author_name,
  content.hidden or users.hidden is true as hidden
from reported
left join users on users.id = author_id
join lateral (
  select concat_ws(E'\n', title, nullif(description, '')) as text, hidden
  from items where id = target_id
  union all
  select concat_ws(E'\n', title, nullif(description, '')), hidden
  from events where id = target_id
  union all
  select concat_ws(E'\n', title, nullif(note, '')), hidden
  from requests where id = target_id
  union all
  select body, hidden from comments where id = target_id
  union all
  select string_agg(id || ' ' || coalesce(address, body), E'\n' order by created_at),
    bool_and(hidden) is true
  from (
    select * from messages
    where thread_id = target_id and sender_id is not distinct from reported.author_id
      and coalesce(address, body) <> ''
    order by created_at desc limit 20
  ) latest
  having exists (select from threads where id = target_id)
) content on true
order by report_count desc, last_reported_at;

-- Copying the flag to a user's content fires each table's own announcement, and
-- spares every search a join. Each row's own `hidden` is left as it was.
create function follow_hidden_user() returns trigger language plpgsql as $$
begin
  delete from sessions where user_id = new.id;
  update items set author_hidden = new.hidden where owner_id = new.id;
  update events set author_hidden = new.hidden where owner_id = new.id;
  update requests set author_hidden = new.hidden where owner_id = new.id;
  update comments set author_hidden = new.hidden where author_id = new.id;
  update messages set author_hidden = new.hidden where sender_id = new.id;
  return null;
end $$;

create trigger follow_hidden after update of hidden on users
for each row when (old.hidden <> new.hidden)
execute function follow_hidden_user();
