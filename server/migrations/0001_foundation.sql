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

-- Tells every server process, at commit, how the named columns of a row changed.
-- Name only short columns: a payload holds under 8000 bytes.
create function announce_change() returns trigger language plpgsql as $$
begin
  perform pg_notify('changes', jsonb_build_object(
    'table', tg_table_name,
    'before', pick_columns(to_jsonb(old), tg_argv),
    'after', pick_columns(to_jsonb(new), tg_argv)
  )::text);
  return null;
end $$;
