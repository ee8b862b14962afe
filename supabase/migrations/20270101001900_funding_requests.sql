create function private.funding_refusal(customer public.users, limited_action text) returns jsonb
language sql volatile
return case
  when customer.status <> 'active' then private.refusal('account_closing')
  when private.over_rate_limit(customer.id, limited_action) then private.refusal('too_many_requests')
end;

-- The caller makes the id, so that a repeated call opens no second funding.
create function public.open_card_funding(p_session_id uuid, p_id uuid, p_amount_kobo bigint) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  customer constant public.users := private.customer_of_session(p_session_id);
  refusal constant jsonb := private.funding_refusal(customer, 'funding');
  funding public.fundings;
begin
  if refusal is not null then
    return refusal;
  end if;
  insert into public.fundings (id, user_id, amount_kobo, channel) values (p_id, customer.id, p_amount_kobo, 'card')
  on conflict (id) do nothing;
  select * into strict funding from public.fundings where id = p_id and user_id = customer.id;
  return jsonb_build_object('receipt', private.receipt_of(funding), 'email', customer.email);
end $$;

-- Not final: a success webhook after this still credits.
create function public.mark_funding_failed(p_id uuid) returns void
language sql security definer set search_path = '' as $$
  update public.fundings set status = 'failed', settled_at = now() where id = p_id and status = 'initiated';
$$;

-- A replaced account stays listed, because people keep the old number saved in their bank app.
create table private.transfer_accounts (
  account_number text primary key,
  user_id uuid not null references public.users,
  bank_name text not null,
  account_name text not null,
  created_at timestamptz not null default now()
);

create index on private.transfer_accounts (user_id);

-- The customer's account if it has been issued; otherwise what the gateway needs to issue one.
create function public.find_transfer_account(p_session_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  customer constant public.users := private.customer_of_session(p_session_id);
begin
  return coalesce(
    private.funding_refusal(customer, 'transfer_account'),
    (
      select jsonb_build_object('account', jsonb_build_object(
        'status', 'ready', 'bankName', bank_name, 'accountName', account_name, 'accountNumber', account_number
      ))
      from private.transfer_accounts where user_id = customer.id order by created_at desc limit 1
    ),
    jsonb_build_object('customer', jsonb_build_object(
      'id', customer.id, 'fullName', customer.full_name, 'email', customer.email, 'phone', customer.phone
    ))
  );
end $$;

-- False for a number that is already another customer's: a transfer to it would credit them, so it must not be shown.
create function public.save_transfer_account(p_user_id uuid, p_account jsonb) returns boolean
language plpgsql security definer set search_path = '' as $$
declare
  issued_number constant text := p_account ->> 'accountNumber';
begin
  insert into private.transfer_accounts (account_number, user_id, bank_name, account_name)
  select issued_number, id, p_account ->> 'bankName', p_account ->> 'accountName'
  from public.users where id = p_user_id and status <> 'deleted' and p_account ->> 'status' = 'ready'
  on conflict do nothing;

  if exists (select from private.transfer_accounts where account_number = issued_number and user_id <> p_user_id) then
    perform private.call_for_attention(
      'account_reused', issued_number, (select id from public.users where id = p_user_id)
    );
    return false;
  end if;
  return true;
end $$;

grant execute on function
  public.open_card_funding, public.mark_funding_failed, public.find_transfer_account, public.save_transfer_account
to service_role;
