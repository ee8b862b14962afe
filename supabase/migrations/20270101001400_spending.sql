-- Null if this account may spend this much now, whatever its balance.
create function private.spending_refusal(customer public.users, total_kobo bigint) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return case
    when customer.status <> 'active' then private.refusal('account_closing')
    when customer.spending_paused then private.refusal('spending_paused')
  end;
end $$;
