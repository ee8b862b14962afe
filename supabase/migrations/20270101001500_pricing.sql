-- Works out from our own records the order that an item asks for, or why it cannot be sold. Writes nothing.
create function private.quote(
  customer public.users, item jsonb, out wanted public.orders, out product public.products, out refusal jsonb
) language plpgsql stable set search_path = '' as $$
declare
  verified jsonb;
begin
  select * into product from public.products p
  where p.category = (item ->> 'category')::public.category and p.provider = item ->> 'provider'
    and p.code = item ->> 'productCode' and p.active
    and (p.pricing = 'open') = (item ? 'amountKobo');
  if not found then
    refusal := private.refusal('product_unavailable');
    return;
  end if;

  select v.details into verified from private.verifications v
  where v.id = (item ->> 'verificationId')::uuid and v.user_id = customer.id and v.expires_at > now()
    and (v.category, v.provider, v.number) = (product.category, product.provider, item ->> 'recipient')
    and coalesce(v.product_code, product.code) = product.code;

  -- A renewal is sold under the name and period of the bouquet that it renews.
  if product.pricing = 'renewal' then
    product.name := coalesce(verified #>> '{renewal,productName}', product.name);
    product.validity_days := verified #>> '{renewal,validityDays}';
  end if;

  wanted.user_id := customer.id;
  wanted.recipient := coalesce(item ->> 'recipient', customer.phone);
  wanted.customer_name := verified ->> 'customerName';
  wanted.product_name := product.name;
  wanted.quantity := coalesce((item ->> 'quantity')::integer, 1);
  wanted.amount_kobo := wanted.quantity * case product.pricing
    when 'fixed' then product.price_kobo
    when 'open' then (item ->> 'amountKobo')::bigint
    when 'renewal' then (verified ->> 'renewalKobo')::bigint
  end;
  select v.name, f.fee_kobo into wanted.provider_name, wanted.fee_kobo
  from public.providers v join public.fees f using (category)
  where (v.category, v.code) = (product.category, product.provider);

  refusal := case
    when (product.needs_verification and verified is null) or wanted.amount_kobo is null
      then private.refusal('verification_required')
    when wanted.quantity > product.max_quantity
      then private.refusal('invalid_request', message => format('Buy at most %s at a time.', product.max_quantity))
    when product.pricing = 'open' and wanted.amount_kobo < (verified ->> 'minimumKobo')::bigint
      then private.refusal(
        'invalid_request',
        message => format('The minimum for this meter is %s.', private.naira((verified ->> 'minimumKobo')::bigint))
      )
  end;
end $$;
