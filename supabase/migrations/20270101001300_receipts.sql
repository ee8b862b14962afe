-- An order as lists show it: all but its exam PINs.
create function private.receipt_of(o public.orders) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return jsonb_strip_nulls(jsonb_build_object(
    'kind', 'order', 'id', o.id, 'reference', o.reference, 'status', o.status,
    'category', o.category, 'provider', o.provider, 'providerName', o.provider_name,
    'productCode', o.product_code, 'productName', o.product_name, 'validityDays', o.validity_days,
    'recipient', o.recipient, 'customerName', o.customer_name, 'quantity', o.quantity,
    'amountKobo', o.amount_kobo, 'feeKobo', o.fee_kobo,
    'token', o.token, 'units', o.units, 'extraTokens', o.extra_tokens,
    'failure', o.error, 'flagged', case when o.status = 'pending' and o.flagged_at is not null then true end,
    'createdAt', o.created_at, 'settledAt', o.settled_at,
    'priceToday', (
      select jsonb_build_object('amountKobo', coalesce(p.price_kobo, o.amount_kobo), 'feeKobo', f.fee_kobo)
      from public.products p join public.fees f using (category)
      where o.category in ('airtime', 'data') and p.active
        and (p.category, p.provider, p.code) = (o.category, o.provider, o.product_code)
    )
  ));
end $$;

create function private.receipt_of(f public.fundings) returns jsonb
language sql stable
return jsonb_strip_nulls(jsonb_build_object(
  'kind', 'funding', 'id', f.id, 'reference', f.gateway_ref, 'status', private.shown_status(f),
  'channel', f.channel, 'amountKobo', f.amount_kobo, 'createdAt', f.created_at, 'settledAt', f.settled_at,
  'expiresAt', case when f.status = 'initiated' then private.funding_expiry(f) end
));

create function private.with_balance(receipt jsonb, customer_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return jsonb_build_object(
    'receipt', receipt, 'balanceKobo', (select balance_kobo from public.wallets where user_id = customer_id)
  );
end $$;

create function private.order_reply(o public.orders) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return private.with_balance(
    private.receipt_of(o) || jsonb_strip_nulls(jsonb_build_object('pins', (
      select jsonb_agg(jsonb_build_object('pin', pin, 'serial', serial))
      from unnest(o.pins, o.pin_serials) as bought (pin, serial)
    ))),
    o.user_id
  );
end $$;

-- Row security decides whose receipt this can be.
create function public.receipt(p_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  customer_id constant uuid := private.current_user_id();
begin
  return coalesce(
    (select private.order_reply(o) from public.orders o where o.id = p_id),
    (select private.with_balance(private.receipt_of(f), customer_id) from public.fundings f where f.id = p_id),
    private.refusal('not_found')
  );
end $$;

grant execute on function
  private.receipt_of(public.orders), private.receipt_of(public.fundings), private.with_balance, private.order_reply,
  public.receipt
to authenticated;
