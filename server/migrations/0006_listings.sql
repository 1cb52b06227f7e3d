-- Whether an item belongs on the map, but for its expiry, which follows the clock.
alter table items add listed boolean not null generated always as
  (status = 'active' and not hidden and not author_hidden) stored;

create index items_listed_by_place on items
using gist (point(public_lng, public_lat)) where listed;

create sequence item_revisions;

-- As `announce_change`, with a number that rises in commit order: the trigger runs
-- at commit, and the lock is held until that ends. NOTIFY takes such a lock anyway.
create function announce_item_change() returns trigger language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtext('item_revisions'));
  perform pg_notify('changes', jsonb_build_object(
    'table', tg_table_name,
    'revision', nextval('item_revisions'),
    'before', pick_columns(to_jsonb(old), tg_argv),
    'after', pick_columns(to_jsonb(new), tg_argv)
  )::text);
  return null;
end $$;

-- `searchWords` keeps search_words short enough to fit in a payload twice.
create constraint trigger announce after insert or update or delete on items
deferrable initially deferred for each row
execute function announce_item_change(
  'id', 'owner_id', 'persona_id', 'listed', 'public_lat', 'public_lng',
  'category', 'condition', 'search_words', 'created_at', 'expires_at');

-- A cached item holds its poster's name and picture.
create trigger announce_profile after update on users
for each row when (
  (old.display_name, old.avatar_photo_id) is distinct from
  (new.display_name, new.avatar_photo_id))
execute function announce_change('id');
