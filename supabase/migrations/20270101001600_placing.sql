create function private.is_request_for(placed public.orders, item jsonb, total_kobo bigint) returns boolean
language sql stable
return placed.amount_kobo + placed.fee_kobo = total_kobo and jsonb_build_object(
  'category', placed.category, 'provider', placed.provider, 'productCode', placed.product_code,
  'recipient', placed.recipient, 'quantity', placed.quantity, 'amountKobo', placed.amount_kobo
) @> (item - 'verificationId');

-- Objects to the same thing bought a moment ago or still on its way, and to any second payment for a decoder
-- that has one pending.
create function private.repeat_refusal(wanted public.orders, product public.products, window_seconds integer)
returns jsonb language plpgsql stable set search_path = '' as $$
begin
  return (
    select private.refusal(
      'repeat_purchase', jsonb_build_object('boughtAt', o.created_at, 'pending', o.status <> 'success')
    )
    from (
      select * from public.orders where user_id = wanted.user_id and status in ('processing', 'pending')
      union all
      select * from public.orders
      where user_id = wanted.user_id and status = 'success'
        and created_at > now() - make_interval(secs => window_seconds)
      -- Keeps the planner from walking a long history, newest first, in search of a match.
      offset 0
    ) o
    where (o.category, o.provider, o.recipient) = (product.category, product.provider, wanted.recipient)
      and (
        (o.product_code = product.code and (product.pricing <> 'open' or o.amount_kobo = wanted.amount_kobo))
        or (o.category = 'tv' and o.status <> 'success')
      )
    order by o.created_at desc limit 1
  );
end $$;

-- Commits the debit together with the duty to deliver. Only the request that made the order gets `toSend`.
-- `p_repeat_seconds` is left out once the customer has said yes to buying again.
create function public.place_order(
  p_session_id uuid, p_key uuid, p_item jsonb, p_total_kobo bigint, p_pin_hash text, p_request_id text,
  p_repeat_seconds integer default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  customer_id constant uuid := private.user_of_session(p_session_id);
  balance_kobo constant bigint := private.lock_wallet(customer_id);
  to_send constant jsonb := '{"toSend": true}';
  customer public.users;
  quoted record;
  wanted public.orders;
  product public.products;
  placed public.orders;
  refusal jsonb;
begin
  select * into placed from public.orders where user_id = customer_id and idempotency_key = p_key;
  if found then
    return case
      when not private.is_request_for(placed, p_item, p_total_kobo) then private.refusal('key_conflict')
      -- The same call again: its first answer was lost on the way, so nobody has sent the order yet.
      when placed.status = 'processing' and exists (select from private.deliveries where request_id = p_request_id)
        then private.order_reply(placed) || to_send
      else private.order_reply(placed)
    end;
  elsif exists (select from private.closed_keys where user_id = customer_id and idempotency_key = p_key) then
    return private.refusal('key_closed');
  elsif private.over_rate_limit(customer_id, 'order') then
    return private.refusal('too_many_requests');
  end if;

  select * into customer from public.users where id = customer_id;
  quoted := private.quote(customer, p_item);
  wanted := quoted.wanted;
  product := quoted.product;
  refusal := coalesce(
    private.spending_refusal(customer, p_total_kobo),
    private.pin_refusal(customer, p_pin_hash, p_request_id),
    quoted.refusal,
    case when wanted.amount_kobo + wanted.fee_kobo is distinct from p_total_kobo then private.refusal(
      'price_changed', jsonb_build_object('amountKobo', wanted.amount_kobo, 'feeKobo', wanted.fee_kobo)
    ) end,
    case when p_repeat_seconds is not null then private.repeat_refusal(wanted, product, p_repeat_seconds) end,
    case when balance_kobo < p_total_kobo then private.refusal(
      'insufficient_balance', jsonb_build_object('balanceKobo', balance_kobo)
    ) end
  );
  if refusal is not null then
    return refusal;
  end if;

  insert into public.orders (
    user_id, idempotency_key, status, category, provider, provider_name, product_code, product_name,
    validity_days, recipient, customer_name, quantity, amount_kobo, fee_kobo
  ) values (
    customer_id, p_key, 'processing', product.category, product.provider, wanted.provider_name, product.code,
    wanted.product_name, product.validity_days, wanted.recipient, wanted.customer_name, wanted.quantity,
    wanted.amount_kobo, wanted.fee_kobo
  ) returning * into placed;

  insert into public.ledger_entries (user_id, amount_kobo, kind, ref_id)
  values (customer_id, -p_total_kobo, 'purchase', placed.id);

  -- If the function that sends it dies, the re-query takes the order over.
  insert into private.deliveries (order_id, request_id, delivers, next_requery_at)
  values (placed.id, p_request_id, product.delivers, now() + interval '30 seconds');

  return private.order_reply(placed) || to_send;
end $$;

grant execute on function public.place_order to service_role;

-- For a phone that lost its reply: the key's order or, if there is none, a promise that there never will be.
create function public.find_order_or_close_key(p_key uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  customer_id constant uuid := private.current_user_id();
  placed public.orders;
begin
  perform private.lock_wallet(customer_id);
  select * into placed from public.orders where user_id = customer_id and idempotency_key = p_key;
  if found then
    return private.order_reply(placed);
  elsif private.over_rate_limit(customer_id, 'close_key') then
    return private.refusal('too_many_requests');
  end if;
  insert into private.closed_keys values (customer_id, p_key) on conflict do nothing;
  return '{"keyClosed": true}';
end $$;

grant execute on function public.find_order_or_close_key to authenticated;
