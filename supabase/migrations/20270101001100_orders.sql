create type public.order_status as enum ('created', 'processing', 'success', 'pending', 'failed', 'refunded');

create function private.new_reference(prefix text) returns text
language sql volatile
return prefix || upper(encode(extensions.gen_random_bytes(7), 'hex'));

-- An order keeps the names that it was sold under: a product's code outlives its name and price.
create table public.orders (
  id uuid primary key default gen_random_uuid(),
  reference text not null unique default private.new_reference('SK'),
  user_id uuid not null references public.users,
  idempotency_key uuid not null,
  category public.category not null,
  provider text not null,
  provider_name text not null,
  product_code text not null,
  product_name text not null,
  validity_days integer,
  recipient text not null,
  customer_name text,
  quantity integer not null default 1 check (quantity > 0),
  amount_kobo bigint not null check (amount_kobo > 0),
  fee_kobo bigint not null check (fee_kobo >= 0),
  status public.order_status not null,
  vendor_ref text,
  token text,
  units text,
  extra_tokens jsonb,
  pins text[],
  pin_serials text[],
  error text,
  flagged_at timestamptz,
  settled_at timestamptz,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  constraint one_order_a_key unique (user_id, idempotency_key),
  constraint goods_only_when_delivered check (status = 'success' or num_nonnulls(token, extra_tokens, pins) = 0)
);

create index on public.orders (user_id, created_at desc, id desc);
create index open_orders on public.orders (user_id) where status in ('processing', 'pending');

create trigger status_moves_forward before update of status on public.orders for each row
when (new.status <> old.status and not case old.status
  when 'created' then new.status = 'processing'
  when 'processing' then new.status in ('pending', 'success', 'failed')
  when 'pending' then new.status in ('success', 'failed')
  when 'failed' then new.status = 'refunded'
  else false
end)
execute function private.forbid('An order cannot make that change of status');

alter table public.orders enable row level security;
create policy own_rows on public.orders for select to authenticated
using (user_id = (select private.current_user_id()));
grant select on public.orders to authenticated;

-- Our side of the talk with the vendor, which customers do not see.
create table private.deliveries (
  order_id uuid primary key references public.orders,
  request_id text not null unique,
  delivers text,
  acknowledged boolean not null default false,
  -- Goods wait here until they are whole.
  arrived jsonb not null default '{}',
  vendor_detail text,
  next_requery_at timestamptz
);

create index on private.deliveries (next_requery_at) where next_requery_at is not null;

-- Keys of which a customer was told "You were not charged".
create table private.closed_keys (
  user_id uuid references public.users,
  idempotency_key uuid,
  primary key (user_id, idempotency_key)
);

create table public.recent_numbers (
  user_id uuid references public.users,
  phone text,
  network text not null,
  last_used_at timestamptz not null,
  primary key (user_id, phone)
);

alter table public.recent_numbers enable row level security;
create policy own_rows on public.recent_numbers for select to authenticated
using (user_id = (select private.current_user_id()));
grant select on public.recent_numbers to authenticated;
