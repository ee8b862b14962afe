-- What the vendor said of a number. An order takes its name and renewal amount from here, never from the phone.
create table private.verifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.users,
  category public.category not null,
  provider text not null,
  product_code text,
  number text not null,
  details jsonb not null,
  created_at timestamptz not null default now(),
  expires_at timestamptz not null default now() + interval '30 minutes'
);

create index on private.verifications (user_id);

-- Verify reveals names, so the vendor is asked only for a signed-in customer inside their rate limit.
create function public.admit_verification(p_session_id uuid, p_request jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  if private.over_rate_limit(private.user_of_session(p_session_id), 'verify') then
    return private.refusal('too_many_requests');
  end if;
  perform from public.products
  where category = (p_request ->> 'category')::public.category and provider = p_request ->> 'provider'
    and code = coalesce(p_request ->> 'productCode', code) and active and needs_verification;
  return case when found then '{}' else private.refusal('product_unavailable') end;
end $$;

create function public.record_verification(p_session_id uuid, p_request jsonb, p_details jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  customer_id constant uuid := private.user_of_session(p_session_id);
  verification_id uuid;
  saved jsonb;
begin
  if p_request ->> 'category' = 'tv' then
    p_details := p_details || jsonb_build_object('renewal', private.renewal_terms(p_request ->> 'provider', p_details));
    saved := private.refresh_saved_decoder(customer_id, p_request, p_details);
  end if;

  -- An open order still needs to know what its decoder's due date was before it.
  delete from private.verifications where user_id = customer_id and expires_at < now() and number not in (
    select recipient from public.orders where user_id = customer_id and status in ('processing', 'pending')
  );
  insert into private.verifications (user_id, category, provider, product_code, number, details)
  values (
    customer_id, (p_request ->> 'category')::public.category, p_request ->> 'provider',
    p_request ->> 'productCode', p_request ->> 'number', p_details
  )
  returning id into verification_id;
  return jsonb_strip_nulls(p_details || jsonb_build_object('id', verification_id, 'saved', saved));
end $$;

grant execute on function public.admit_verification, public.record_verification to service_role;
