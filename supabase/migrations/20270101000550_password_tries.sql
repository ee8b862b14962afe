-- A try takes one of five places before Auth is asked, so guesses sent at once cannot outrun the count.
create table private.password_tries (
  id uuid primary key,
  user_id uuid not null references public.users,
  wrong boolean not null default false,
  tried_at timestamptz not null default now()
);

create index on private.password_tries (user_id);

create function private.password_standing(
  customer_id uuid, out tries_left integer, out places_free integer, out locked_until timestamptz
) language plpgsql stable set search_path = '' as $$
declare
  most_tries constant integer := 5;
begin
  select most_tries - count(*) filter (where wrong), most_tries - count(*), max(tried_at) + interval '30 minutes'
  into tries_left, places_free, locked_until
  from private.password_tries where user_id = customer_id;
  locked_until := case when tries_left <= 0 then locked_until end;
end $$;

create function public.start_password_try(p_session_id uuid, p_try_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  customer constant public.users := private.customer_of_session(p_session_id);
  standing record;
begin
  perform private.lock_wallet(customer.id);
  delete from private.password_tries where user_id = customer.id and (
    id = p_try_id
    or (private.password_standing(customer.id)).locked_until <= now()
    -- Its function died, so nobody learned the answer.
    or (not wrong and tried_at < now() - interval '1 minute')
  );

  standing := private.password_standing(customer.id);
  if standing.locked_until is not null then
    return private.refusal('password_locked', jsonb_build_object('lockedUntil', standing.locked_until));
  elsif standing.places_free <= 0 then
    return private.refusal('too_many_requests');
  end if;
  insert into private.password_tries (id, user_id) values (p_try_id, customer.id);
  return jsonb_build_object('email', customer.email);
end $$;

-- `p_right` is left out when Auth gave no verdict, and the try is then given back.
create function public.end_password_try(p_session_id uuid, p_try_id uuid, p_right boolean default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  customer_id constant uuid := private.user_of_session(p_session_id);
  standing record;
begin
  perform private.lock_wallet(customer_id);
  if p_right is not false then
    delete from private.password_tries where user_id = customer_id and (id = p_try_id or (wrong and p_right));
    return '{}';
  end if;

  insert into private.password_tries (id, user_id, wrong) values (p_try_id, customer_id, true)
  on conflict (id) do update set wrong = true;
  standing := private.password_standing(customer_id);
  return case
    when standing.locked_until is null
      then private.refusal('wrong_password', jsonb_build_object('triesLeft', standing.tries_left))
    else private.refusal('password_locked', jsonb_build_object('lockedUntil', standing.locked_until))
  end;
end $$;

grant execute on function public.start_password_try, public.end_password_try to service_role;
