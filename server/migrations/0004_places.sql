-- The importer folds case and accents into `key` and `words`, so nothing here
-- depends on the database's locale or needs an extension.

create table suburbs (
  key text collate "C" primary key,
  name text not null,
  region text not null,
  words tsvector not null,
  lat float8 not null,
  lng float8 not null,
  -- GeoNames guessed the point, as it does for mail centres.
  estimated boolean not null,
  row_count int not null
);

create index on suburbs using gin (words) with (fastupdate = off);
create index on suburbs using spgist (point(lng, lat));

create table streets (
  id bigint generated always as identity primary key,
  key text collate "C" not null unique,
  name text not null,
  suburb text not null,
  region text not null,
  postcode text not null,
  words tsvector not null,
  lat float8 not null,
  lng float8 not null
);

create index on streets using gin (words) with (fastupdate = off);
create index on streets using spgist (point(lng, lat));

create table addresses (
  street_id bigint not null references streets on delete cascade,
  lat float8 not null,
  lng float8 not null,
  house text collate "C" not null,
  unit text collate "C" not null,
  primary key (street_id, house, unit)
);

create index on addresses using spgist (point(lng, lat));

-- Each word, whole and with each letter left out in turn. Two words that are one
-- typo apart share a variant.
create table place_word_variants (
  variant text collate "C" not null,
  word text collate "C" not null,
  primary key (variant, word)
);
