-- Support agents. Only the database's owner can add one.
create table private.staff (
  user_id uuid primary key references public.users,
  created_at timestamptz not null default now()
);

create table private.agent_refunds (
  order_id uuid primary key references public.orders,
  agent_id uuid not null references public.users,
  reason text not null check (reason <> ''),
  created_at timestamptz not null default now()
);

create function public.refund_order(p_session_id uuid, p_order_id uuid, p_reason text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  agent_id constant uuid := private.user_of_session(p_session_id);
  customer_id constant uuid := (select user_id from public.orders where id = p_order_id);
begin
  if not exists (select from private.staff where user_id = agent_id) then
    return private.refusal('forbidden');
  elsif customer_id is null then
    return private.refusal('not_found');
  elsif customer_id = agent_id then
    return private.refusal('own_account');
  end if;

  perform private.lock_wallet(customer_id);
  if (select status not in ('processing', 'pending') from public.orders where id = p_order_id) then
    return private.refusal('already_settled');
  end if;
  insert into private.agent_refunds (order_id, agent_id, reason) values (p_order_id, agent_id, p_reason);
  return public.settle_order(p_order_id, '{"outcome": "cancelled"}');
end $$;

grant execute on function public.refund_order to service_role;
