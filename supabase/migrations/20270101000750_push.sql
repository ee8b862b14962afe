-- A token belongs to one sign-in, and goes with it. Removing an account ends its sign-ins.
create table private.push_tokens (
  session_id uuid primary key references auth.sessions on delete cascade,
  user_id uuid not null references public.users,
  platform text not null check (platform in ('android', 'ios')),
  token text not null unique check (token ~ '^[!-~]+$' and char_length(token) <= 1024),
  registered_at timestamptz not null default clock_timestamp()
);

create index on private.push_tokens (user_id, registered_at desc);

-- Replaces this sign-in's token, and takes the new one from whoever used the phone before.
create function public.register_push_token(p_platform text, p_token text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  customer_id constant uuid := private.current_user_id();
  this_session constant uuid := auth.jwt() ->> 'session_id';
begin
  delete from private.push_tokens where session_id = this_session and token <> p_token;
  insert into private.push_tokens (session_id, user_id, platform, token)
  values (this_session, customer_id, p_platform, p_token)
  on conflict (token) do update set
    session_id = excluded.session_id, user_id = excluded.user_id, platform = excluded.platform,
    registered_at = excluded.registered_at;
  return '{}';
exception when integrity_constraint_violation then
  return private.refusal('invalid_request');
end $$;

grant execute on function public.register_push_token to authenticated;

-- `{"push": …}` if there is such a notice, else `{}`. It rides on the answer of the call that made the notice.
create function private.push_of(notice_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  -- A phone that is wiped or lost never signs out, so dead tokens gather.
  most_phones constant integer := 5;
begin
  return coalesce((
    select jsonb_build_object('push', jsonb_build_object(
      'link', jsonb_build_object('id', n.id, 'userId', n.user_id, 'kind', n.kind, 'subjectId', n.subject_id),
      'title', n.title,
      -- A ticket's subject is the customer's own words, which may quote a token or a PIN.
      'body', case n.kind when 'ticket' then 'Open Shikena to read the reply.' else n.body end,
      'tokens', array(
        select jsonb_build_object('platform', t.platform, 'value', t.token)
        from private.push_tokens t join auth.sessions s on s.id = t.session_id
        where t.user_id = n.user_id and (s.not_after is null or s.not_after > now())
        order by t.registered_at desc limit most_phones
      )
    ))
    from public.notifications n where n.id = notice_id
  ), '{}');
end $$;
