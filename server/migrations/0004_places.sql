create table suburbs (
  id int generated always as identity primary key,
  name text not null,
  lat float8 not null,
  lng float8 not null
);
