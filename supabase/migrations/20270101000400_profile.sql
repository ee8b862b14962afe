create function private.open_account() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  with customer as (
    insert into public.users (auth_uid, full_name, email, phone)
    values (new.id, new.raw_user_meta_data ->> 'full_name', new.email, new.raw_user_meta_data ->> 'phone')
    returning id
  )
  insert into public.wallets (user_id) select id from customer;
  return null;
end $$;

create trigger open_account after insert on auth.users
for each row execute function private.open_account();

-- Runs as its owner because it reads the PIN columns, which no client may.
create function private.own_profile() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
begin
  return (
    select jsonb_strip_nulls(jsonb_build_object(
      'id', id,
      'fullName', full_name,
      'email', email,
      'phone', phone,
      'status', status,
      'hasPin', pin_hash is not null,
      'pinSalt', pin_salt,
      'pinLockedUntil', case when pin_locked_until > now() then pin_locked_until end
    ))
    from public.users where id = (select private.current_user_id())
  );
end $$;

grant execute on function private.own_profile to authenticated;
