-- A customer as an agent sees them. A removed one has no name, email or phone.
create function private.customer_file(customer_id uuid) returns jsonb
language sql stable
return (
  select jsonb_strip_nulls(jsonb_build_object(
    'id', u.id, 'fullName', u.full_name, 'email', u.email, 'phone', u.phone, 'status', u.status,
    'balanceKobo', w.balance_kobo, 'spendingPaused', u.spending_paused, 'lastAction', private.last_action_on(u.id)
  ))
  from public.users u join public.wallets w on w.user_id = u.id where u.id = customer_id
);

create function public.set_spending_paused(p_customer_id uuid, p_paused boolean, p_note text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  agent_id constant uuid := public.admit_agent();
  deed constant private.agent_deed := case when p_paused then 'paused' else 'resumed' end;
  refusal constant jsonb := coalesce(
    private.handling_refusal(agent_id, (select id from public.users where id = p_customer_id and status <> 'deleted')),
    private.note_refusal(p_note)
  );
begin
  if refusal is not null then
    return refusal;
  end if;
  -- Waits out any purchase that has already passed its check, so none is debited after the agent is answered.
  perform private.lock_wallet(p_customer_id);
  update public.users set spending_paused = p_paused where id = p_customer_id and spending_paused <> p_paused;
  if found then
    insert into private.agent_actions (agent_id, deed, subject_id, user_id, note)
    values (agent_id, deed, p_customer_id, p_customer_id, p_note);
    perform private.notify(p_customer_id, 'security', null, 'Spending ' || deed, case
      when p_paused then 'Our support team paused spending from your wallet. Contact support to resume it.'
      else 'You can buy with your wallet again.'
    end);
  end if;
  return '{}';
end $$;

grant execute on function public.set_spending_paused to authenticated;
