create table private.agent_refunds (
  order_id uuid primary key references public.orders,
  agent_id uuid not null references public.users,
  reason text not null check (reason <> ''),
  created_at timestamptz not null default now()
);

-- What an agent's function needs to ask the vendor about an order.
create function public.delivery_to_check(p_session_id uuid, p_order_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  agent_id constant uuid := private.as_agent(private.user_of_session(p_session_id));
begin
  return coalesce(
    private.handling_refusal(agent_id, (select user_id from public.orders where id = p_order_id)),
    (
      select jsonb_build_object('requestId', request_id, 'acknowledged', acknowledged)
      from private.deliveries where order_id = p_order_id
    )
  );
end $$;

create function public.refund_order(p_session_id uuid, p_order_id uuid, p_reason text, p_notice_id uuid default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  acting_agent constant uuid := private.as_agent(private.user_of_session(p_session_id));
  customer_id constant uuid := (select user_id from public.orders where id = p_order_id);
  refusal constant jsonb := private.handling_refusal(acting_agent, customer_id);
  o public.orders;
begin
  if refusal is not null then
    return refusal;
  end if;

  perform private.lock_wallet(customer_id);
  select * into o from public.orders where id = p_order_id;
  if exists (select from private.agent_refunds where order_id = o.id and agent_id = acting_agent) then
    return private.order_reply(o) || private.push_of(p_notice_id);
  elsif o.status not in ('processing', 'pending') then
    return private.refusal('already_settled');
  end if;
  insert into private.agent_refunds (order_id, agent_id, reason) values (o.id, acting_agent, p_reason);
  return public.settle_order(o.id, '{"outcome": "cancelled"}', p_notice_id);
end $$;

grant execute on function public.delivery_to_check, public.refund_order to service_role;
