-- What items, events and requests have in common. `withdrawn` is deleted or
-- hidden; `open_until` is when the post stops taking comments and new threads.
create view posts as
select 'item'::post_type as type, id, owner_id, persona_id, title, cover_photo_id,
  anonymous, allow_messages, created_at,
  hidden or author_hidden or status = 'removed' as withdrawn,
  case when status = 'active' then expires_at else '-infinity' end as open_until
from items
union all
select 'event'::post_type, id, owner_id, persona_id, title, cover_photo_id,
  anonymous, allow_messages, created_at,
  hidden or author_hidden,
  case when cancelled then '-infinity' else ends_at end
from events
union all
select 'request'::post_type, id, owner_id, persona_id, title, null::uuid,
  false, true, created_at,
  hidden or author_hidden or deleted,
  case when status = 'open' then 'infinity'::timestamptz else '-infinity' end
from requests;
