-- The one list of everything that needs a person's judgement.
create type private.attention_kind as enum (
  'order_unanswered', 'delivered_after_refund', 'failed_after_delivery', 'low_float',
  'payment_mismatch', 'payment_unknown', 'payment_reversed', 'webhook_unreadable', 'account_reused'
);

create table private.attention_items (
  id uuid primary key default gen_random_uuid(),
  kind private.attention_kind not null,
  -- An order's or a payment's reference, as a rule. The same trouble met again makes no second item.
  subject text not null,
  user_id uuid references public.users,
  details jsonb not null,
  created_at timestamptz not null default now(),
  unique (subject, kind)
);

create function private.call_for_attention(
  kind private.attention_kind, subject text, customer_id uuid, details jsonb default '{}'
) returns void language plpgsql set search_path = '' as $$
begin
  insert into private.attention_items (kind, subject, user_id, details) values (kind, subject, customer_id, details)
  on conflict do nothing;
end $$;
