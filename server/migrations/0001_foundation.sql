create type post_type as enum ('item', 'event', 'request');

create type category as enum (
  'furniture', 'homewares', 'books', 'plants',
  'mystery_box', 'electronics', 'clothing', 'other'
);

-- The haversine distance. Its twin in TypeScript is `distanceMetres`.
create function distance_m(lat1 float8, lng1 float8, lat2 float8, lng2 float8)
returns float8 language sql immutable parallel safe
return 2 * 6371000 * asin(sqrt(least(1,
  sin(radians(lat2 - lat1) / 2) ^ 2
  + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
)));

create function pick_columns(record jsonb, names text[])
returns jsonb language sql immutable strict
return (select jsonb_object_agg(name, record -> name) from unnest(names) name);

-- Tells every server process of a change, at commit. A payload holds under 8000 bytes.
create function announce(table_name text, before jsonb, after jsonb)
returns void language sql
return pg_notify('changes',
  jsonb_build_object('table', table_name, 'before', before, 'after', after)::text);

-- Announces the named columns of each changed row. Name only short ones.
create function announce_change() returns trigger language plpgsql as $$
begin
  perform announce(tg_table_name,
    pick_columns(to_jsonb(old), tg_argv), pick_columns(to_jsonb(new), tg_argv));
  return null;
end $$;
