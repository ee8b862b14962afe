-- The one list of everything that needs a person's judgement.
create type private.attention_kind as enum (
  'order_unanswered', 'delivered_after_refund', 'failed_after_delivery', 'low_float',
  'payment_mismatch', 'payment_unknown', 'payment_reversed', 'webhook_unreadable', 'account_reused',
  'balance_at_deletion'
);

create table private.attention_items (
  id uuid primary key default gen_random_uuid(),
  kind private.attention_kind not null,
  -- An order's or a payment's reference, as a rule. The same trouble met again makes no second item.
  subject text not null,
  user_id uuid references public.users,
  details jsonb not null,
  created_at timestamptz not null default now(),
  closed_at timestamptz,
  constraint one_item_a_trouble unique (subject, kind)
);

create index on private.attention_items (created_at, id) where closed_at is null;

create function private.call_for_attention(
  kind private.attention_kind, subject text, customer_id uuid, details jsonb default '{}'
) returns void language plpgsql set search_path = '' as $$
begin
  insert into private.attention_items (kind, subject, user_id, details) values (kind, subject, customer_id, details)
  -- Only these outlast a closing: the float can run out again that day, and a note does not settle an order.
  on conflict on constraint one_item_a_trouble do update set closed_at = null
  where attention_items.kind in ('low_float', 'order_unanswered') and attention_items.closed_at is not null;
end $$;

-- Money that arrived and was not credited. Its `details` are the signed webhook's.
create function private.is_held_payment(item private.attention_items) returns boolean
language sql stable
return item.kind in ('payment_mismatch', 'payment_unknown');
