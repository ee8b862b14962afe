-- One page of a list, from up to `page_size + 1` rows in order: the extra row shows that there is more.
create function private.page_of(page_size integer, listed jsonb[]) returns jsonb
language sql stable
return jsonb_build_object('rows', to_jsonb(listed[:page_size])) || case
  when cardinality(listed) > page_size then jsonb_build_object(
    'next', jsonb_build_object('at', listed[page_size] -> 'createdAt', 'id', listed[page_size] -> 'id')
  )
  else '{}'
end;

grant execute on function private.page_of to authenticated;
