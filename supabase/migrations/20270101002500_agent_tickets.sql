-- Open tickets come longest waiting first; the others, latest first.
create function public.ticket_queue(p_status public.ticket_status, p_after jsonb default null) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  page_size constant integer := 50;
  after_at constant timestamptz := p_after ->> 'at';
  after_id constant uuid := p_after ->> 'id';
begin
  perform public.admit_agent();
  return private.page_of(page_size, array(
    select private.ticket_of(t) || jsonb_build_object('createdAt', status_since, 'customer', private.customer_file(user_id))
    from unnest(case p_status
      when 'open' then array(
        select id from public.tickets
        where status = p_status and (status_since, id) > (coalesce(after_at, '-infinity'), after_id)
        order by status_since, id limit page_size + 1
      )
      else array(
        select id from public.tickets
        where status = p_status and (status_since, id) < (coalesce(after_at, 'infinity'), after_id)
        order by status_since desc, id desc limit page_size + 1
      )
    end) with ordinality as queued (id, place) join public.tickets t using (id)
    order by place
  ));
end $$;

create function public.ticket_file(p_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
begin
  perform public.admit_agent();
  return coalesce(
    (
      select jsonb_strip_nulls(private.thread_of(t.id) || jsonb_build_object(
        'customer', private.customer_file(t.user_id),
        'closing', case when t.status = 'closed' then private.last_action_on(t.id) end,
        'agentNames', (
          select coalesce(jsonb_object_agg(m.id, u.full_name), '{}')
          from public.ticket_messages m join public.users u on u.id = m.agent_id where m.ticket_id = t.id
        )
      ))
      from public.tickets t where t.id = p_id
    ),
    private.refusal('not_found')
  );
end $$;

create function public.close_ticket(p_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  agent_id constant uuid := public.admit_agent();
  customer_id constant uuid := (select user_id from public.tickets where id = p_id);
  refusal constant jsonb := private.handling_refusal(agent_id, customer_id);
begin
  if refusal is not null then
    return refusal;
  elsif private.move_ticket(p_id, 'closed') then
    insert into private.agent_actions (agent_id, deed, subject_id, user_id) values (agent_id, 'closed', p_id, customer_id);
  end if;
  return '{}';
end $$;

grant execute on function public.ticket_queue, public.ticket_file, public.close_ticket to authenticated;

create function public.answer_ticket(
  p_session_id uuid, p_ticket_id uuid, p_id uuid, p_message text, p_notice_id uuid default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  agent_id constant uuid := private.as_agent(private.user_of_session(p_session_id));
  ticket constant public.tickets := (select t from public.tickets t where id = p_ticket_id);
  refusal constant jsonb := private.handling_refusal(agent_id, ticket.user_id);
begin
  if refusal is not null then
    return refusal;
  elsif private.add_message(ticket.id, p_id, p_message, agent_id) then
    perform private.notify(ticket.user_id, 'ticket', ticket.id, 'Support replied', ticket.subject, p_notice_id);
  end if;
  return private.push_of(p_notice_id);
end $$;

grant execute on function public.answer_ticket to service_role;
