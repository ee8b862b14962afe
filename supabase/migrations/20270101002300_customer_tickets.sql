insert into private.rate_limits values ('ticket', 10);

-- Null if the customer may send this. A retry of a message that arrived is never refused.
create function private.message_refusal(customer_id uuid, thread_id uuid, callers_id uuid, written text) returns jsonb
language sql volatile
return coalesce(private.length_refusal('message', written, 2000), case
  when exists (select from public.ticket_messages where id = private.message_id(thread_id, callers_id, written)) then null
  when (select count(*) from public.ticket_messages where ticket_id = thread_id) >= 200 then private.refusal(
    'invalid_request', message => 'A ticket holds at most 200 messages. Open a new one.'
  )
  when private.over_rate_limit(customer_id, 'ticket') then private.refusal('too_many_requests')
end);

-- The caller makes the id, so that a retry opens no second ticket.
create function public.open_ticket(p_id uuid, p_subject text, p_message text, p_transaction_id uuid default null)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  customer_id constant uuid := private.current_user_id();
  own_order constant uuid := (select id from public.orders where id = p_transaction_id and user_id = customer_id);
  own_funding constant uuid := (select id from public.fundings where id = p_transaction_id and user_id = customer_id);
  refusal constant jsonb := coalesce(
    private.length_refusal('subject', p_subject, 120),
    case when p_transaction_id is distinct from coalesce(own_order, own_funding) then private.refusal('not_found') end,
    private.message_refusal(customer_id, p_id, p_id, p_message)
  );
begin
  if refusal is not null then
    return refusal;
  end if;
  insert into public.tickets (id, user_id, order_id, funding_id, subject)
  values (p_id, customer_id, own_order, own_funding, p_subject) on conflict (id) do nothing;
  if not exists (select from public.tickets where id = p_id and user_id = customer_id) then
    return private.refusal('not_found');
  end if;
  perform private.add_message(p_id, p_id, p_message);
  return private.thread_of(p_id);
end $$;

-- Reopens a ticket that was answered or closed.
create function public.reply_to_ticket(p_ticket_id uuid, p_id uuid, p_message text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  customer_id constant uuid := private.current_user_id();
  refusal constant jsonb := case
    when exists (select from public.tickets where id = p_ticket_id and user_id = customer_id)
      then private.message_refusal(customer_id, p_ticket_id, p_id, p_message)
    else private.refusal('not_found')
  end;
begin
  if refusal is not null then
    return refusal;
  end if;
  perform private.add_message(p_ticket_id, p_id, p_message);
  return private.thread_of(p_ticket_id);
end $$;

create function public.own_tickets(p_after jsonb default null) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  page_size constant integer := 20;
  customer_id constant uuid := private.current_user_id();
  after_at constant timestamptz := coalesce(p_after ->> 'at', 'infinity');
  after_id constant uuid := p_after ->> 'id';
begin
  return private.page_of(page_size, array(
    select private.ticket_of(t) from public.tickets t
    where user_id = customer_id and (created_at, id) < (after_at, after_id)
    order by created_at desc, id desc limit page_size + 1
  ));
end $$;

-- Row security decides whose ticket this can be.
create function public.ticket_thread(p_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  perform private.current_user_id();
  return coalesce(private.thread_of(p_id), private.refusal('not_found'));
end $$;

grant execute on function
  public.open_ticket, public.reply_to_ticket, public.own_tickets, public.ticket_thread
to authenticated;
