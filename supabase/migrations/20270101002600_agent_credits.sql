-- Null if this item is a payment that reached us and is still owed to a wallet.
create function private.credit_refusal(item private.attention_items) returns jsonb
language sql stable
return case
  when item.id is null or not private.is_held_payment(item) then private.refusal('not_found')
  when exists (select from public.fundings where gateway_ref = item.subject and status = 'success')
    then private.refusal('already_settled', message => 'This payment has already been credited.')
  when exists (select from private.attention_items where subject = item.subject and kind = 'payment_reversed')
    then private.refusal('invalid_request', message => 'The gateway took this payment back, so it cannot be credited.')
  when item.details ->> 'currency' <> 'NGN'
    then private.refusal('invalid_request', message => 'This payment is not in naira, so it cannot be credited.')
end;

-- The agent chooses the wallet only where neither a funding nor a transfer account names one.
create function private.payee_refusal(item private.attention_items, customer_id uuid) returns jsonb
language sql stable
return case when customer_id <> any (
  select user_id from public.fundings where gateway_ref = item.subject
  union all
  select user_id from private.transfer_accounts where account_number = item.details ->> 'accountNumber'
) then private.refusal('invalid_request', message => 'This payment belongs to another customer.') end;

-- The amount is the stored webhook's. No caller can give one.
create function public.credit_held_payment(p_session_id uuid, p_item_id uuid, p_email text, p_note text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  acting_agent constant uuid := private.as_agent(private.user_of_session(p_session_id));
  customer_id constant uuid := (select id from public.users where lower(email) = lower(p_email));
  refusal jsonb := private.handling_refusal(acting_agent, customer_id);
  item private.attention_items;
  funding public.fundings;
begin
  if customer_id is null then
    return private.refusal('not_found', message => 'No customer has this email.');
  elsif refusal is not null then
    return refusal;
  end if;

  perform private.lock_wallet(customer_id);
  -- Two agents who name two wallets take turns here.
  select * into item from private.attention_items where id = p_item_id for update;
  if exists (
    select from private.agent_actions
    where (subject_id, deed, agent_id, user_id) = (item.id, 'credited', acting_agent, customer_id)
  ) then
    return '{}';
  end if;
  refusal := coalesce(private.credit_refusal(item), private.payee_refusal(item, customer_id));
  if refusal is not null then
    return refusal;
  end if;

  insert into public.fundings as f (user_id, amount_kobo, gateway_ref, channel) values (
    customer_id, (item.details ->> 'amountKobo')::bigint, item.subject,
    (item.details ->> 'channel')::public.funding_channel
  )
  on conflict (gateway_ref) do update set amount_kobo = excluded.amount_kobo where f.user_id = customer_id
  returning * into strict funding;
  perform private.credit_funding(funding);

  update private.attention_items set closed_at = now(), user_id = customer_id where id = item.id;
  insert into private.agent_actions (agent_id, deed, subject_id, user_id, note)
  values (acting_agent, 'credited', item.id, customer_id, p_note);
  return '{}';
end $$;

grant execute on function public.credit_held_payment to service_role;
