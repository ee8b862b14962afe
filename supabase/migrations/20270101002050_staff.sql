-- Support agents. Only the database's owner can add one.
create table private.staff (
  user_id uuid primary key references public.users,
  created_at timestamptz not null default now()
);

-- Raises, so that no function can go on for a caller who is not an agent.
create function private.as_agent(caller_id uuid) returns uuid
language plpgsql stable set search_path = '' as $$
begin
  if not exists (select from private.staff where user_id = caller_id) then
    raise sqlstate 'PT403' using message = 'forbidden';
  end if;
  return caller_id;
end $$;

create function public.admit_agent() returns uuid
language sql stable security definer set search_path = ''
return private.as_agent(private.current_user_id());

grant execute on function public.admit_agent to authenticated;

-- Null if this agent may act for this customer.
create function private.handling_refusal(agent_id uuid, customer_id uuid) returns jsonb
language sql stable
return case
  when customer_id is null then private.refusal('not_found')
  when customer_id = agent_id then private.refusal('own_account')
end;

create function private.note_refusal(note text) returns jsonb
language sql stable
return private.length_refusal('note', note, 500);

create type private.agent_deed as enum ('paused', 'resumed', 'credited', 'closed');

-- Who did what. Refunds have a table of their own.
create table private.agent_actions (
  id bigint generated always as identity primary key,
  agent_id uuid not null references public.users,
  deed private.agent_deed not null,
  -- A customer, an attention item or a ticket.
  subject_id uuid not null,
  -- The customer whom the note may name.
  user_id uuid references public.users,
  note text,
  created_at timestamptz not null default clock_timestamp()
);

create index on private.agent_actions (subject_id, id);

create function private.last_action_on(subject uuid) returns jsonb
language sql stable
return (
  select jsonb_build_object('deed', a.deed, 'agentName', u.full_name, 'note', a.note, 'at', a.created_at)
  from private.agent_actions a join public.users u on u.id = a.agent_id
  where a.subject_id = subject order by a.id desc limit 1
);
