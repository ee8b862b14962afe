-- `p_filter` is a HistoryFilter whose search has become `spellings`. Each part that is given narrows the list.
create function public.history(p_filter jsonb, p_after jsonb default null) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  page_size constant integer := 20;
  customer_id constant uuid := private.current_user_id();
  wanted_type constant text := p_filter ->> 'type';
  statuses constant text[] := case p_filter ->> 'status'
    when 'success' then '{success}'
    when 'pending' then '{processing,pending,held}'
    when 'failed' then '{refunded,failed,expired}'
  end;
  -- Sought with strpos, so that no symbol is a pattern.
  spellings constant text[] := array(select upper(jsonb_array_elements_text(p_filter -> 'spellings')));
  since constant timestamptz := coalesce(p_filter ->> 'from', '-infinity')::timestamp at time zone 'Africa/Lagos';
  until constant timestamptz :=
    (coalesce(p_filter ->> 'to', 'infinity')::timestamp + interval '1 day') at time zone 'Africa/Lagos';
  after_at constant timestamptz := least((p_after ->> 'at')::timestamptz, until);
  after_id constant uuid := p_after ->> 'id';
begin
  return private.page_of(page_size, array(
    select coalesce(
      (select private.receipt_of(o) from public.orders o where o.id = listed.id),
      (select private.receipt_of(f) from public.fundings f where f.id = listed.id)
    )
    from (
      (
        select created_at, id from public.orders
        where user_id = customer_id and created_at >= since and (created_at, id) < (after_at, after_id)
          and (wanted_type is null or (wanted_type <> 'funding' and category::text = wanted_type))
          and (statuses is null or status::text = any (statuses))
          and (spellings = '{}' or exists (
            select from unnest(spellings) part where strpos(reference, part) > 0 or strpos(recipient, part) > 0
          ))
        order by created_at desc, id desc limit page_size + 1
      ) union all (
        select created_at, id from public.fundings f
        where user_id = customer_id and created_at >= since and (created_at, id) < (after_at, after_id)
          and coalesce(wanted_type, 'funding') = 'funding'
          and (statuses is null or private.shown_status(f) = any (statuses))
          and (spellings = '{}' or exists (select from unnest(spellings) part where strpos(upper(gateway_ref), part) > 0))
        order by created_at desc, id desc limit page_size + 1
      )
      order by created_at desc, id desc limit page_size + 1
    ) listed order by created_at desc, id desc
  ));
end $$;

grant execute on function public.history to authenticated;
