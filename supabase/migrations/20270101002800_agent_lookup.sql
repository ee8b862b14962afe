create index on public.orders (recipient, created_at desc, id desc);
create index on public.fundings (upper(gateway_ref));
create index on public.users (lower(email));
create index on public.users (phone);
create index on private.attention_items (upper(subject));

-- The newest orders and fundings that one spelling names. Each branch reads no more than a page from one index.
create function private.transactions_named(spelling text, after_at timestamptz, after_id uuid, most integer)
returns table (id uuid, created_at timestamptz) language sql stable set search_path = '' as $$
  with customer as (select id from public.users where lower(email) = lower(spelling) limit 1)
  select id, created_at from public.orders where reference = upper(spelling) and (created_at, id) < (after_at, after_id)
  union all
  select id, created_at from public.fundings
  where upper(gateway_ref) = upper(spelling) and (created_at, id) < (after_at, after_id)
  union all (
    select id, created_at from public.orders where recipient = upper(spelling) and (created_at, id) < (after_at, after_id)
    order by created_at desc, id desc limit most
  ) union all (
    select id, created_at from public.orders where user_id = (table customer) and (created_at, id) < (after_at, after_id)
    order by created_at desc, id desc limit most
  ) union all (
    select id, created_at from public.fundings where user_id = (table customer) and (created_at, id) < (after_at, after_id)
    order by created_at desc, id desc limit most
  );
$$;

-- The receipt is a list's, with no exam PINs.
create function private.owned_transaction(transaction_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    select receipt || jsonb_build_object('customer', private.customer_file(user_id)) from (
      select private.receipt_of(o) as receipt, user_id from public.orders o where id = transaction_id
      union all
      select private.receipt_of(f), user_id from public.fundings f where id = transaction_id
    ) either
  );
end $$;

-- `p_spellings` lists what the typed text could mean. Each is compared whole, so no symbol is a pattern.
create function public.look_up(p_spellings jsonb, p_after jsonb default null) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  page_size constant integer := 20;
  spellings constant text[] := array(select jsonb_array_elements_text(p_spellings));
  after_at constant timestamptz := coalesce(p_after ->> 'at', 'infinity');
  after_id constant uuid := p_after ->> 'id';
begin
  perform public.admit_agent();
  return private.page_of(page_size, array(
    select private.owned_transaction(id) from (
      select distinct named.*
      from unnest(spellings) spelling, private.transactions_named(spelling, after_at, after_id, page_size + 1) named
    ) once_each order by created_at desc, id desc limit page_size + 1
  )) || jsonb_build_object(
    'customers', array(
      select private.customer_file(id) from public.users
      where lower(email) = any (array(select lower(unnest(spellings)))) or phone = any (spellings)
      order by created_at limit page_size
    ),
    -- A payment that reached no wallet is nowhere else.
    'attention', array(
      select private.attention_of(item) from private.attention_items item
      where upper(subject) = any (array(select upper(unnest(spellings)))) order by created_at
    )
  );
end $$;

create function private.order_dealings(o public.orders) returns jsonb
language sql stable
return jsonb_build_object(
  'vendorRef', o.vendor_ref,
  -- Only how many there are, and their serials: no part of a PIN leaves the database.
  'maskedPins', (
    select jsonb_agg(jsonb_build_object('pin', repeat('•', 12), 'serial', serial))
    from unnest(o.pins, o.pin_serials) as bought (pin, serial)
  ),
  'refund', (
    select jsonb_build_object('deed', 'refunded', 'agentName', u.full_name, 'note', r.reason, 'at', r.created_at)
    from private.agent_refunds r join public.users u on u.id = r.agent_id where r.order_id = o.id
  ),
  'delivery', (
    select jsonb_build_object('requestId', request_id, 'vendorDetail', vendor_detail)
    from private.deliveries where order_id = o.id
  )
);

create function public.transaction_file(p_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  owned jsonb;
begin
  perform public.admit_agent();
  owned := private.owned_transaction(p_id);
  if owned is null then
    return private.refusal('not_found');
  end if;
  return jsonb_strip_nulls(jsonb_build_object(
    'transaction', owned,
    'ledger', array(
      select jsonb_build_object('id', id, 'kind', kind, 'amountKobo', amount_kobo, 'createdAt', created_at)
      from public.ledger_entries where ref_id = p_id order by id
    ),
    'attention', array(
      select private.attention_of(item) from private.attention_items item
      where subject = owned ->> 'reference' order by created_at
    )
  ) || coalesce((select private.order_dealings(o) from public.orders o where id = p_id), '{}'));
end $$;

grant execute on function public.look_up, public.transaction_file to authenticated;
