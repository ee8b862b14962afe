-- Nothing is reachable until a migration grants it. The data API serves `public` alone.
create schema private;
grant usage on schema private to authenticated;

create extension if not exists pgcrypto with schema extensions;

alter default privileges revoke execute on functions from public;
alter default privileges in schema public revoke all on functions from anon, authenticated, service_role;
alter default privileges in schema public revoke all on tables from anon, authenticated, service_role;
alter default privileges in schema public revoke all on sequences from anon, authenticated, service_role;

-- Refusals are returned and not raised, because raising would undo the counts of wrong PINs and requests.
create function private.refusal(code text, details jsonb default null, message text default null) returns jsonb
language sql stable
return jsonb_strip_nulls(
  jsonb_build_object('error', jsonb_build_object('code', code, 'details', details, 'message', message))
);

grant execute on function private.refusal to authenticated;
