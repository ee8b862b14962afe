create function public.home() returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  customer_id constant uuid := private.current_user_id();
  shown constant integer := 5;
  -- The bell shows 99+ from here on.
  most_counted constant integer := 100;
begin
  return jsonb_build_object(
    'profile', private.own_profile(),
    'balanceKobo', (select balance_kobo from public.wallets where user_id = customer_id),
    'unreadCount', (
      select count(*)
      from (select from public.notifications where user_id = customer_id and not read limit most_counted) unread
    ),
    'transactions', array(
      select receipt from (
        (
          select created_at, id, private.receipt_of(o) as receipt from public.orders o
          where user_id = customer_id order by created_at desc, id desc limit shown
        ) union all (
          select created_at, id, private.receipt_of(f) from public.fundings f
          where user_id = customer_id order by created_at desc, id desc limit shown
        )
      ) latest order by created_at desc, id desc limit shown
    ),
    'recentNumbers', array(
      select jsonb_build_object('phone', phone, 'network', network) from public.recent_numbers
      where user_id = customer_id order by last_used_at desc
    ),
    'decoders', private.own_decoders(),
    'feesKobo', (select jsonb_object_agg(category, fee_kobo) from public.fees)
  );
end $$;

grant execute on function public.home to authenticated;
