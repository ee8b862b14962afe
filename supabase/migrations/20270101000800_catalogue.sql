create type public.category as enum ('airtime', 'data', 'tv', 'electricity', 'exam');

create table public.providers (
  category public.category,
  code text,
  name text not null,
  number_help text,
  position integer not null,
  primary key (category, code)
);

create table public.products (
  id uuid primary key default gen_random_uuid(),
  category public.category not null,
  provider text not null,
  code text not null,
  name text not null,
  pricing text not null check (pricing in ('fixed', 'open', 'renewal')),
  price_kobo bigint check (price_kobo > 0),
  validity_days integer,
  max_quantity integer not null default 1,
  needs_verification boolean not null default false,
  delivers text check (delivers in ('token', 'pins')),
  -- What only screens use: size, bouquet, add-ons and the like.
  traits jsonb not null default '{}',
  active boolean not null default true,
  unique (category, provider, code),
  foreign key (category, provider) references public.providers,
  constraint priced_when_fixed check ((pricing = 'fixed') = (price_kobo is not null))
);

create table public.fees (
  category public.category primary key,
  fee_kobo bigint not null default 0 check (fee_kobo >= 0),
  -- A JAMB PIN may not be sold above its official price.
  constraint exam_pins_carry_no_fee check (category <> 'exam' or fee_kobo = 0)
);

insert into public.fees (category) select unnest(enum_range(null::public.category));

alter table public.providers enable row level security;
alter table public.products enable row level security;
alter table public.fees enable row level security;
create policy signed_in on public.providers for select to authenticated
using ((select private.current_user_id()) is not null);
create policy signed_in on public.products for select to authenticated
using ((select private.current_user_id()) is not null);
create policy signed_in on public.fees for select to authenticated
using ((select private.current_user_id()) is not null);
grant select on public.providers, public.products, public.fees to authenticated;

-- Makes our products match the vendor's list. Those it has dropped are withdrawn, not deleted.
create function public.replace_catalogue(p_providers jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  if not jsonb_path_exists(p_providers, '$[*].products[*]') then
    raise exception 'The vendor listed no products, which is taken as its fault and not as a closed shop';
  end if;
  perform pg_advisory_xact_lock(hashtext('replace_catalogue'));

  insert into public.providers (category, code, name, number_help, position)
  select (p ->> 'category')::public.category, p ->> 'code', p ->> 'name', p ->> 'numberHelp', position
  from jsonb_array_elements(p_providers) with ordinality as listed (p, position)
  on conflict (category, code) do update
  set name = excluded.name, number_help = excluded.number_help, position = excluded.position;

  with on_sale as (
    insert into public.products (
      category, provider, code, name, pricing, price_kobo, validity_days, max_quantity, needs_verification,
      delivers, traits
    )
    select
      (p ->> 'category')::public.category, p ->> 'code', item ->> 'code', item ->> 'name', item ->> 'pricing',
      case when item ->> 'pricing' = 'fixed' then (item ->> 'priceKobo')::bigint end,
      (item ->> 'validityDays')::integer, coalesce((item ->> 'maxQuantity')::integer, 1),
      -- These two guard the customer's money, so the vendor's silence cannot switch them off.
      p ->> 'category' in ('tv', 'electricity') or item @> '{"needsVerification": true}',
      case when p ->> 'category' = 'exam' then 'pins' else item ->> 'delivers' end,
      item - '{code,name,pricing,priceKobo,validityDays,maxQuantity,needsVerification,delivers}'::text[]
    from jsonb_array_elements(p_providers) p, jsonb_array_elements(p -> 'products') item
    on conflict (category, provider, code) do update set
      name = excluded.name, pricing = excluded.pricing, price_kobo = excluded.price_kobo,
      validity_days = excluded.validity_days, max_quantity = excluded.max_quantity,
      needs_verification = excluded.needs_verification, delivers = excluded.delivers, traits = excluded.traits,
      active = true
    returning id
  )
  update public.products set active = false where active and id not in (select id from on_sale);

  return jsonb_build_object('products', (select count(*) from public.products where active));
end $$;

grant execute on function public.replace_catalogue to service_role;

select private.schedule('sync-catalogue', every_minutes => 60);

create function public.catalogue(p_category public.category) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  -- Row security refuses a signed-out caller only when there is a row to refuse.
  perform private.current_user_id();
  return to_jsonb(array(
    select jsonb_strip_nulls(jsonb_build_object(
      'code', v.code,
      'name', v.name,
      'numberHelp', v.number_help,
      'products', jsonb_agg(p.traits || jsonb_build_object(
        'code', p.code, 'name', p.name, 'pricing', p.pricing, 'priceKobo', p.price_kobo,
        'validityDays', p.validity_days, 'maxQuantity', nullif(p.max_quantity, 1),
        'needsVerification', nullif(p.needs_verification, false), 'delivers', p.delivers
      ) order by p.price_kobo, p.delivers, p.code)
    ))
    from public.providers v join public.products p on (p.category, p.provider) = (v.category, v.code)
    where v.category = p_category and p.active
    group by v.category, v.code order by v.position
  ));
end $$;

grant execute on function public.catalogue to authenticated;
