-- Null for text that says something and fits. `what` names the field, as in 'message'.
create function private.length_refusal(what text, written text, longest integer) returns jsonb
language sql stable
return case
  when coalesce(written, '') !~ '\S' then private.refusal('invalid_request', message => format('Write a %s.', what))
  when char_length(written) > longest then private.refusal(
    'invalid_request', message => format('A %s has at most %s characters.', what, longest)
  )
end;
