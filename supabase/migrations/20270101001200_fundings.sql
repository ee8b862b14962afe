create type public.funding_channel as enum ('card', 'transfer');
create type public.funding_status as enum ('initiated', 'success', 'failed');

create table public.fundings (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.users,
  amount_kobo bigint not null check (amount_kobo > 0),
  -- Ours for a card, so that the row exists before the gateway hears of it. The gateway's for a transfer.
  gateway_ref text not null unique default private.new_reference('SF'),
  channel public.funding_channel not null,
  status public.funding_status not null default 'initiated',
  held_at timestamptz,
  settled_at timestamptz,
  created_at timestamptz not null default now()
);

create index on public.fundings (user_id, created_at desc, id desc);

create trigger status_moves_forward before update of status on public.fundings for each row
when (new.status <> old.status and (old.status = 'success' or new.status = 'initiated'))
execute function private.forbid('A funding cannot make that change of status');

alter table public.fundings enable row level security;
create policy own_rows on public.fundings for select to authenticated
using (user_id = (select private.current_user_id()));
grant select on public.fundings to authenticated;

-- Gateways send no webhook for a page that was simply closed, so a funding cannot show as pending for ever.
create function private.funding_expiry(funding public.fundings) returns timestamptz
language sql stable
return funding.created_at + interval '30 minutes';

create function private.shown_status(funding public.fundings) returns text
language sql stable
return case
  when funding.status = 'success' then 'success'
  when funding.held_at is not null then 'held'
  when funding.status = 'failed' then 'failed'
  when private.funding_expiry(funding) <= now() then 'expired'
  else 'pending'
end;

grant execute on function private.funding_expiry, private.shown_status to authenticated;
